import type { Translation } from '../../translation';
import type english from '../en/expenses';

export default {
  title: 'Despesas',
  add: 'Nova despesa',
  edit: 'Editar despesa',
  delete: 'Excluir despesa',
  saved: 'Despesa de {{date}} salva',
  deleted: 'Despesa excluída',
  category: 'Categoria',
  categories: {
    materials: 'Materiais',
    rent: 'Aluguel',
    supplies: 'Suprimentos',
    other: 'Outros',
  },
  noteExample: 'Com o que você gastou?',
  empty: {
    title: 'Nenhuma despesa neste mês',
    message: 'Anote o que gasta com materiais e aluguel para ver o seu lucro real.',
  },
  repeat: {
    label: 'Repetir',
    every: {
      never: 'Nunca',
      week: 'Toda semana',
      month: 'Todo mês',
    },
    next: 'Próxima em {{date}}',
    catchUp_one: 'Também lança {{count}} já vencida',
    catchUp_other: 'Também lança {{count}} já vencidas',
    tooEarly: 'A repetição pode começar no máximo {{years}} anos atrás.',
    section: 'Recorrentes',
    title: 'Despesa recorrente',
    onlyThis: 'Esta despesa se repete. As alterações aqui valem só para esta data.',
    change: 'Alterar as próximas',
    appliesFrom: 'Vale a partir de {{date}}. As despesas anteriores não mudam.',
    stop: 'Parar de repetir',
    stopped: 'Não vai mais se repetir',
  },
} satisfies Translation<typeof english>;
