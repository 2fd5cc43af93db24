import type { Translation } from '../../translation';
import type english from '../en/followUps';

export default {
  title: 'Retornos',
  groups: {
    overdue: {
      chip: 'Atrasados',
      title: 'Retornos atrasados',
      nobody: 'Nenhum retorno atrasado.',
    },
    birthdays: {
      chip: 'Aniversários',
      title: 'Próximos aniversários',
      nobody: 'Nenhum aniversário nos próximos {{days}} dias.',
    },
    tomorrow: {
      chip: 'Amanhã',
      title: 'Lembretes de amanhã',
      nobody: 'Ninguém agendado para amanhã.',
    },
  },
  empty: {
    title: 'Tudo em dia',
    message: 'Retornos atrasados, aniversários e agendamentos de amanhã aparecem aqui.',
  },
  daysOverdue_one: '{{count}} dia de atraso',
  daysOverdue_other: '{{count}} dias de atraso',
  inDays_one: 'Em {{count}} dia',
  inDays_other: 'Em {{count}} dias',
  messagedToday: 'Contato hoje',
  messagedAgo_one: 'Contato há {{count}} dia',
  messagedAgo_other: 'Contato há {{count}} dias',
  remind: 'Lembrar',
  remindName: 'Lembrar {{name}}',
  reminded: 'Enviado',
  sendBy: 'Como enviar os lembretes',
  notification: {
    title: 'Retornos de hoje',
    overdue_one: '{{count}} cliente com retorno atrasado',
    overdue_other: '{{count}} clientes com retorno atrasado',
    birthdays_one: 'Aniversariante de hoje: {{names}}',
    birthdays_other: 'Aniversariantes de hoje: {{names}}',
  },
  permission: {
    undecided: {
      title: 'Receba um lembrete diário',
      message: 'Retornos e aniversários, às {{time}}.',
      action: 'Ativar notificações',
    },
    denied: {
      title: 'As notificações estão desativadas',
      message: 'Permita para receber o lembrete das {{time}}.',
      action: 'Abrir Configurações',
    },
  },
  reminder: {
    title: 'Lembrete diário',
    time: 'Horário do lembrete',
    on: 'As notificações estão ativadas',
    preview: 'O que ele diz hoje',
    quiet: 'Nada hoje: sem retornos atrasados nem aniversários.',
    explanation:
      'Ele não toca nos dias sem retorno atrasado nem aniversário. Sempre que você abre o Topcoat, os lembretes são programados para {{days}} dias.',
  },
  owed: 'A receber',
  channels: {
    sms: 'SMS',
    share: 'Outro app',
    copy: 'Copiar',
  },
} satisfies Translation<typeof english>;
