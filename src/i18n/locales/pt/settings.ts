import type { Translation } from '../../translation';
import type english from '../en/settings';

export default {
  language: 'Idioma',
  currency: {
    title: 'Moeda',
  },
  hours: {
    title: 'Horário de atendimento',
    open: 'Aberto',
    closed: 'Fechado',
    from: 'Abre',
    to: 'Fecha',
    limit: 'Escolha horários dentro de {{range}}.',
    clamped: 'Salvo como {{time}}',
    backwards: 'A abertura precisa ser antes do fechamento.',
    copy: 'Usar em todos os dias',
  },
} satisfies Translation<typeof english>;
