import type { Translation } from '../../translation';
import type english from '../en/gaps';

export default {
  title: 'Preencher vaga',
  nobody: 'Ninguém para sugerir',
  howChosen:
    'Aparecem aqui as clientes na hora de voltar, sem agendamento e cujo serviço de sempre cabe neste horário.',
  over: 'Este horário já passou.',
  dueOn: 'Retorno em {{date}}',
  usualDay: 'Dia habitual: {{weekday}}',
  usualTime: 'Costuma vir às {{time}}',
  book: 'Agendar',
  bookName: 'Agendar {{name}}',
  bookAnyone: 'Agendar outra cliente',
  rhythm: {
    title_one: 'Vem a cada {{count}} dia, em geral',
    title_other: 'Vem a cada {{count}} dias, em geral',
    current_one: 'O intervalo de retorno está em {{count}} dia.',
    current_other: 'O intervalo de retorno está em {{count}} dias.',
    adopt_one: 'Usar {{count}} dia',
    adopt_other: 'Usar {{count}} dias',
    adopted_one: 'O intervalo agora é de {{count}} dia',
    adopted_other: 'O intervalo agora é de {{count}} dias',
  },
} satisfies Translation<typeof english>;
