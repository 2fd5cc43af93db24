import type { Translation } from '../../translation';
import type english from '../en/about';

export default {
  version: 'Versão {{version}}',
  privacy: 'Privacidade',
  licences: 'Licenças de código aberto',
  device: {
    title: 'Seus registros ficam neste celular',
    detail:
      'O Topcoat não pede conta nem mostra anúncios. O backup do próprio celular pode incluir os dados dele.',
  },
  backups: {
    title: 'Os backups só vão para onde você mandar',
    detail:
      'O backup contém clientes e fotos e não tem senha. A nuvem Kakao guarda seu número de usuária Kakao e os três últimos backups no nosso servidor até você excluir a conta.',
  },
  analytics: {
    title: 'Os dados de uso só são enviados se você ativar',
    detail:
      'Eles contam telas, pagamentos, backups e erros, não dizem quem você é e ficam guardados por 90 dias.',
  },
  photos: {
    title: 'As fotos não levam localização',
    detail: 'Ela é removida quando você adiciona a foto, então um post não revela seu endereço.',
  },
} satisfies Translation<typeof english>;
