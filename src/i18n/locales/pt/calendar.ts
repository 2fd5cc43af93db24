import type { Translation } from '../../translation';
import type english from '../en/calendar';

export default {
  view: 'Visualização',
  day: 'Dia',
  week: 'Semana',
  previous: {
    day: 'Dia anterior',
    week: 'Semana anterior',
  },
  next: {
    day: 'Próximo dia',
    week: 'Próxima semana',
  },
  jump: 'Ir para a data',
  closed: 'Fechado',
  off: 'Folga',
  closedDay: 'Você não atende neste dia',
  editHours: 'Alterar horário de atendimento',
  bookings_one: '{{count}} agendamento',
  bookings_other: '{{count}} agendamentos',
  slots_one: '{{count}} horário livre de {{duration}}',
  slots_other: '{{count}} horários livres de {{duration}}',
  full: 'Sem horário livre de {{duration}}',
  freeFor: 'Livre por {{duration}}',
  bookAt: 'Agendar {{time}}',
  elapsed: '{{time}}, já passou',
  fillGap: 'Preencher vaga',
  share: 'Compartilhar horários livres',
  nothingToShare: {
    day: 'Não há mais horários livres neste dia.',
    week: 'Não há mais horários livres nesta semana.',
  },
  poster: 'Story de horários',
  posterHint: 'Os horários da semana em uma imagem para postar',
} satisfies Translation<typeof english>;
