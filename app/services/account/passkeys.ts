import type {
  AuthenticationChallenge,
  CodeExchange,
  PasskeyCredentialInput,
  RegistrationChallenge,
} from '@/api/generated';

export type PasskeyChallenge = RegistrationChallenge | AuthenticationChallenge;

export type PasskeyOutcome =
  | { type: 'answered'; credential: PasskeyCredentialInput }
  /** `unavailable` means that the native API cannot be used, so the passkey page is next. */
  | { type: 'cancelled' | 'noCredential' | 'alreadyRegistered' | 'unavailable' };

export interface Passkeys {
  /** Labels a new passkey in the list. */
  getDeviceName(): string;
  answerChallenge(challenge: PasskeyChallenge): Promise<PasskeyOutcome>;
  /** Opens the server's passkey page. Resolves with null if the user closes it. */
  openPage(pageUrl: string, parameters: Record<string, string>): Promise<CodeExchange | null>;
}
