import type { Translation } from '../../translation';
import type english from '../en/cloud';

export default {
  title: 'Nuvem Kakao',
  notSetUp: 'O backup na nuvem não está configurado nesta versão do app.',
  inviteToBackUp: 'Guarde seus três últimos backups na nuvem. Nada é enviado sem você pedir.',
  inviteToRestore: 'Entre com a conta em que você fez o backup. Entrar não envia nada.',
  signIn: 'Entrar com o Kakao',
  signOut: 'Sair',
  signedOut: 'Você saiu da conta',
  loading: 'Consultando a nuvem…',
  empty: 'Ainda não há backups nesta conta',
  upload: 'Fazer backup na nuvem',
  uploaded: 'Backup salvo na nuvem',
  latest: 'Último: {{date}} · {{size}}',
  latestCopy: 'Último backup · {{size}}',
  earlierCopy: 'Backup anterior · {{size}}',
  conflict: {
    title: 'A nuvem tem outro backup',
    message:
      'Se este celular é novo, restaure primeiro. Ao enviar, os dados dele viram o último backup, e só três ficam guardados.',
    confirm: 'Enviar mesmo assim',
    inCloud: 'Na nuvem',
    onDevice: 'Neste celular',
    restore: 'Restaurar primeiro',
  },
  delete: {
    action: 'Excluir minha conta na nuvem',
    title: 'Excluir sua conta na nuvem?',
    message:
      'Todos os backups na nuvem serão apagados de vez. O que está neste celular e sua conta Kakao continuam.',
    done: 'Conta na nuvem excluída',
  },
  refusals: {
    kakao_unavailable: 'O Kakao não está respondendo agora. Tente mais tarde.',
    no_backup: 'Esse backup não está mais na nuvem.',
    server_fault: 'A nuvem teve um problema. Tente mais tarde.',
    too_large: 'Este backup é grande demais para a nuvem. Salve no Google Drive ou em um arquivo.',
    too_many_requests: 'Muitas tentativas em pouco tempo. Espere um pouco e tente de novo.',
    other: 'A nuvem recusou: {{message}}',
  },
} satisfies Translation<typeof english>;
