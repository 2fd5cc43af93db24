import type { Translation } from '../../translation';
import type english from '../en/portfolio';

export default {
  title: 'Portfólio',
  section: 'Fotos',
  add: 'Adicionar fotos',
  addAfter: 'Adicionar a foto do depois',
  showAll: 'Todas as fotos ({{total}})',
  everyone: 'Todas',
  byClient: 'Por cliente',
  pair: 'Antes e depois',
  sides: {
    before: 'Antes',
    after: 'Depois',
  },
  previous: 'Foto anterior',
  next: 'Próxima foto',
  empty: {
    title: 'Mostre o seu trabalho',
    client: 'Ainda não há fotos de {{name}}',
    message:
      'Guarde o antes e o depois de cada trabalho e transforme em uma imagem pronta para postar.',
  },
  form: {
    edit: 'Editar fotos',
    beforePhoto: 'Foto do antes',
    afterPhoto: 'Foto do depois',
    replace: 'Trocar foto',
    swap: 'Inverter antes e depois',
    client: 'Cliente',
    noClient: 'Sem cliente',
    caption: 'Legenda',
    captionExample: 'Francesinha leitosa com foil dourado',
    noPhoto: 'Adicione primeiro uma foto do antes ou do depois.',
    saved: 'Salvo no portfólio',
  },
  delete: {
    pair: 'Excluir as duas fotos?',
    single: 'Excluir esta foto?',
    done: 'Excluído do portfólio',
  },
  doNotPost: {
    label: 'Não postar',
    warning: '{{name}} pediu para não postar estas fotos.',
    confirm: 'Enviar mesmo assim',
  },
} satisfies Translation<typeof english>;
