import type { Translation } from '../../translation';
import type english from '../en/posters';

export default {
  preview: 'Prévia',
  doNotPost: 'Esta cliente pediu para não postar as fotos dela.',
  line: 'Texto na imagem',
  salonName: 'Nome do salão',
  salonNameHint: 'Aparece em todas as imagens. Dá para mudar nos Ajustes.',
  palettes: {
    cream: 'Creme',
    blush: 'Rosa',
    sage: 'Sálvia',
    navy: 'Marinho',
  },
  card: {
    title: 'Criar post',
    freshSet: 'Unhas do dia',
    layout: 'Layout',
    layouts: {
      arch: 'Arco',
      split: 'Clássico',
      inset: 'Destaque',
    },
    noName: 'O nome da cliente só aparece se você adicionar.',
  },
  story: {
    title: 'Story de horários',
    week: 'Semana',
    weeks: {
      this: 'Esta semana',
      next: 'Próxima semana',
    },
    headlines: {
      this: 'Horários livres da semana',
      next: 'Horários da próxima semana',
    },
    invitation: 'Chame no direct para agendar',
    backdrop: 'Fundo',
    drawing: 'Desenho de mãos',
    noWork: 'As fotos do seu portfólio vão aparecer aqui.',
    full: 'Essa semana não tem mais horários livres.',
  },
} satisfies Translation<typeof english>;
