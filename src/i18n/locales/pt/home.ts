import type { Translation } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: 'Bom dia',
    afternoon: 'Boa tarde',
    evening: 'Boa noite',
  },
  income: 'Receita de hoje',
  toCome: 'Previsto: mais {{amount}}',
  finished: 'Tudo feito por hoje',
  progress: 'Concluídos: {{done}} de {{total}}',
  next: {
    title: 'Próxima cliente',
    now: 'Em atendimento',
    in: 'em {{duration}}',
    until: 'até {{time}}',
    checkOut: 'Fechar conta',
  },
  overdue: {
    title: 'Retornos atrasados',
    some: 'Chame de volta',
  },
  birthdays: {
    title: 'Aniversários hoje',
    next: 'Próximo: {{date}}',
    none: 'Nenhum em breve',
  },
  toRemind_one: 'Enviar lembrete de amanhã a {{count}} cliente',
  toRemind_other: 'Enviar lembrete de amanhã a {{count}} clientes',
  needsCheckout: {
    title: 'Falta fechar a conta',
    caption: 'Agendamentos passados que ainda não estão na receita',
    more: 'Ver mais',
  },
  bookings: {
    title: 'Agenda de hoje',
    none: 'Nenhum agendamento hoje',
    add: 'Novo agendamento',
  },
  shortcuts: {
    title: 'Atalhos',
    portfolio: 'Portfólio',
    expenses: 'Despesas',
    supplies: 'Guia de materiais',
  },
} satisfies Translation<typeof english>;
