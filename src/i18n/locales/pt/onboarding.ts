import type { Translation } from '../../translation';
import type english from '../en/onboarding';

export default {
  tagline: 'Clientes, agenda e caixa no seu celular. Sem precisar de conta.',
  basics: 'Básico',
  hours: 'Horários',
  hoursQuestion: 'Quando você atende?',
  finish: 'Abrir meu salão',
  restore: 'Restaurar um backup',
  stockPresets: {
    basicGel: 'Esmaltação em gel',
    gelArt: 'Nail art em gel',
    extension: 'Alongamento',
    care: 'Manicure',
    removal: 'Remoção',
    pedicure: 'Pedicure',
  },
} satisfies Translation<typeof english>;
