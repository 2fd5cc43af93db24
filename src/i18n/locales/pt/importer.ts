import type { Translation } from '../../translation';
import type english from '../en/importer';

export default {
  fields: {
    name: 'Nome',
    mobile: 'Celular',
    phone: 'Telefone',
    birthday: 'Aniversário',
    notes: 'Observações',
    tags: 'Etiquetas',
    cautions: 'Cuidados',
    vip: 'VIP',
    balance: 'Saldo pré-pago',
    stamps: 'Selos',
    lastVisit: 'Última visita',
    givenName: 'Primeiro nome',
    middleName: 'Nome do meio',
    familyName: 'Sobrenome',
    nickname: 'Apelido',
    reading: 'Pronúncia',
    givenReading: 'Pronúncia do nome',
    familyReading: 'Pronúncia do sobrenome',
    areaCode: 'DDD',
    birthMonth: 'Mês de aniversário',
    preferences: 'Preferências',
    revisitDays: 'Intervalo de retorno',
    noShows: 'Faltas',
    doNotPost: 'Não publicar',
    tipSizes: 'Tamanhos das tips',
  },
  refusals: {
    tooLarge: 'O arquivo passa de 50 MB. Exporte sem fotos ou divida em arquivos menores.',
    tooManyRows: 'A lista tem mais de 20.000 linhas. Divida e importe uma parte por vez.',
    empty: 'Não há clientes nela. Confira se existem linhas abaixo dos títulos.',
    oldExcel:
      'É um arquivo .xls antigo ou tem senha. Salve como .xlsx ou CSV, sem senha, e escolha de novo.',
    damaged: 'O arquivo está danificado ou incompleto. Salve ou baixe de novo.',
    notAList:
      'Não dá para importar este tipo de arquivo. Salve a lista como Excel (.xlsx), CSV ou vCard (.vcf).',
  },
} satisfies Translation<typeof english>;
