import type { Translation } from '../../translation';
import type english from '../en/clients';

export default {
  add: 'Adicionar cliente',
  search: 'Nome, telefone, tag ou nota',
  vip: 'VIP',
  overdue: 'Retorno atrasado',
  noShows_one: '{{count}} falta',
  noShows_other: '{{count}} faltas',
  lastVisitOn: 'Veio em {{date}}',
  noVisits: 'Ainda sem visitas',
  noMatch: {
    title: 'Nenhuma cliente encontrada',
  },
  picker: {
    title: 'Escolher cliente',
    nobody: 'Ainda não há clientes para escolher',
    addTyped: 'Adicionar “{{typed}}”',
  },
  form: {
    newTitle: 'Nova cliente',
    name: 'Nome',
    phone: 'Telefone',
    phoneError: 'Digite um número de 7 a 15 dígitos ou deixe em branco.',
    phoneInUse: 'Este número também é de {{names}}. Você pode salvar mesmo assim.',
  },
} satisfies Translation<typeof english>;
