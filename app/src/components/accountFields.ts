import { LIMITS } from '@live-chat-crm/contract';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';

// What gives each kind of field its keypad and its autofill.
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const NAME_INPUT = {
  label: 'Your name',
  icon: UserRound,
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const EMAIL_INPUT = {
  ...VERBATIM,
  label: 'Email',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const PASSWORD_INPUT = {
  ...VERBATIM,
  label: 'Password',
  icon: Lock,
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.passwordMin} characters`,
} as const;
