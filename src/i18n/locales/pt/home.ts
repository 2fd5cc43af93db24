import type { Translation } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: 'Bom dia',
    afternoon: 'Boa tarde',
    evening: 'Boa noite',
  },
  income: 'Receita de hoje',
  toCome: 'Mais {{amount}} previstos',
  finished: 'Tudo feito por hoje',
  progress: '{{done}} de {{total}} feitos',
  next: {
    title: 'Próxima cliente',
    now: 'Em atendimento',
    in: 'em {{duration}}',
    until: 'até {{time}}',
    checkOut: 'Fechar conta',
  },
  overdue: {
    title: 'Retornos em atraso',
    some: 'Convide a voltar',
  },
  birthdays: {
    title: 'Aniversários hoje',
    next: 'Próximo: {{date}}',
    none: 'Nenhum em breve',
  },
  toRemind_one: 'Lembrar {{count}} cliente de amanhã',
  toRemind_other: 'Lembrar {{count}} clientes de amanhã',
  needsCheckout: {
    title: 'Falta fechar a conta',
    caption: 'Atendimentos passados que ainda não estão na receita',
    more: 'Mostrar mais',
  },
  bookings: {
    title: 'Agenda de hoje',
    none: 'Nenhum agendamento hoje',
    add: 'Adicionar agendamento',
  },
  shortcuts: {
    title: 'Atalhos',
    portfolio: 'Portfólio',
    expenses: 'Despesas',
    supplies: 'Materiais',
  },
} satisfies Translation<typeof english>;
