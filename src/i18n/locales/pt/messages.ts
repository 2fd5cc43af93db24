import type { Translation } from '../../translation';
import type english from '../en/messages';

export default {
  to: 'Mensagem para {{name}}',
  action: 'Mensagem',
  text: 'Texto da mensagem',
  toPhone: 'O SMS vai para {{phone}}.',
  noPhone: 'Não há telefone salvo. Compartilhe em um app de conversa ou copie.',
  noSms: 'Este aparelho não envia SMS. Use Compartilhar ou Copiar.',
  copied: 'Copiado. É só colar na conversa.',
  blank: 'Não há agendamento para preencher {{placeholder}}. Escreva no lugar ou apague.',
  anyService: 'unhas',
  send: {
    sms: 'Enviar SMS',
    share: 'Compartilhar',
    copy: 'Copiar',
  },
  kinds: {
    revisit: 'Retorno',
    birthday: 'Aniversário',
    general: 'Geral',
    confirmation: 'Confirmação',
    reminder: 'Lembrete',
    thanks: 'Agradecimento',
    opening: 'Horário livre',
  },
  stock: {
    revisit:
      'Oi, {name}! Já está na hora da manutenção das suas unhas. Quer que eu reserve um horário? É só me dizer o melhor dia.',
    birthday:
      'Feliz aniversário, {name}! Que seu novo ano seja lindo. Passe aqui para comemorar de unhas feitas.',
    general: 'Oi, {name}! Tudo bem? Quando quiser agendar, é só me chamar.',
    confirmation:
      'Oi, {name}! Seu horário de {service} está confirmado: {date}, às {time}. Até lá!',
    reminder:
      'Oi, {name}! Passando para lembrar do seu horário de {service}: {date}, às {time}. Se precisar remarcar, me avise.',
    thanks:
      'Obrigada pela visita, {name}! Aproveite as unhas novas.\nSaldo pré-pago: {balance}\nSelos: {stamps}',
    opening: 'Oi, {name}! Abriu um horário para {service}: {date}, às {time}. Quer ficar com ele?',
  },
  templates: {
    title: 'Modelos de mensagem',
    add: 'Novo modelo',
    edited: 'Editado',
    name: 'Nome do modelo',
    insert: 'Inserir {{what}}',
    insertHint: 'Toque para incluir um dado que é preenchido para cada cliente.',
    unknown: 'Não é possível preencher {{placeholder}}. Apague ou use um dos botões abaixo.',
    preview: 'Prévia',
    sampleName: 'Ana',
    reset: 'Usar o texto original',
    wasReset: 'Texto original restaurado',
    deleted: 'Modelo excluído',
  },
  language: {
    title: 'Idioma das mensagens',
    same: 'O mesmo do app',
    hint: 'Modelos, datas e valores saem neste idioma. O texto que você editou continua igual.',
  },
  placeholders: {
    name: 'Nome',
    date: 'Data',
    time: 'Horário',
    service: 'Serviço',
    balance: 'Saldo',
    stamps: 'Selos',
  },
} satisfies Translation<typeof english>;
