import type { Translation } from '../../translation';
import type english from '../en/timeOff';

export default {
  title: 'Folgas e pausas',
  unnamed: 'Folga',
  hint: 'Almoço, compromissos e férias',
  add: 'Adicionar folga',
  edit: 'Editar folga',
  empty: 'Nenhuma folga marcada',
  emptyHint:
    'Bloqueie o almoço, um compromisso ou as férias. Esses horários não aceitam agendamento nem aparecem como livres.',
  past: 'Folgas passadas',
  kind: 'Tipo de folga',
  kinds: {
    hours: 'Parte do dia',
    days: 'Dias inteiros',
    weekly: 'Semanal',
  },
  label: 'Motivo (opcional)',
  examples: {
    hours: 'Dentista',
    days: 'Férias',
    weekly: 'Almoço',
  },
  firstDay: 'Primeiro dia',
  lastDay: 'Último dia',
  from: 'Das',
  to: 'Até',
  weekdays: 'Nestes dias',
  ends: 'Tem data para acabar',
  allDay: 'Dia todo',
  everyDay: 'Todos os dias',
  starting: 'a partir de {{date}}',
  until: 'até {{date}}',
  clashes_one: 'Já há {{count}} agendamento nesse período',
  clashes_other: 'Já há {{count}} agendamentos nesse período',
  toMove: 'Agendados durante a folga',
  toMoveHint: 'Eles continuam valendo até você remarcar ou cancelar.',
  saveAnyway: 'Salvar mesmo assim',
  removed: 'Folga excluída',
  faults: {
    lastDayBeforeFirst: 'O último dia não pode ser antes do primeiro.',
    endsBeforeStart: 'O fim precisa ser depois do início.',
    noDays: 'Escolha um dia da semana dentro dessas datas.',
  },
} satisfies Translation<typeof english>;
