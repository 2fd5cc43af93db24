import type { Translation } from '../../translation';
import type english from '../en/photos';

export default {
  add: 'Adicionar foto',
  camera: 'Tirar foto',
  library: 'Escolher da galeria',
  noLocation: 'As fotos são salvas sem a localização.',
  openSettings: 'Abrir Configurações',
  cameraDenied: {
    title: 'O acesso à câmera está desativado',
    message: 'Permita que o Topcoat use a câmera nas Configurações ou continue sem foto.',
  },
  libraryDenied: {
    title: 'O acesso às fotos está desativado',
    message: 'Permita que o Topcoat acesse suas fotos nas Configurações ou continue sem foto.',
  },
  noCamera: {
    title: 'Nenhum app de câmera encontrado',
    message: 'Escolha uma foto da galeria.',
  },
  unreadable: {
    title: 'Esse arquivo não é uma foto',
    message: 'Ele pode estar danificado ou ser de outro tipo. Escolha outro.',
  },
  recovered: {
    portfolio: 'A foto que você tirou está no portfólio.',
    client: 'A foto que você tirou está na ficha da cliente.',
  },
  view: 'Ver',
  missing: 'O arquivo dessa foto não está mais neste celular.',
} satisfies Translation<typeof english>;
