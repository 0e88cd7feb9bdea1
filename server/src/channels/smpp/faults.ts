import { ProviderError, type FaultKind } from '../transport';

type Meanings = Record<number, [FaultKind, string]>;

const WRONG_CREDENTIALS: Meanings = {
  0x0d: ['credentials', "The provider refused the connection. Check the system ID, the password and this server's IP"],
  0x0e: ['credentials', 'The provider refused the password'],
  0x0f: ['credentials', 'The provider does not know this system ID'],
};

const BIND_STATUSES: Meanings = {
  ...WRONG_CREDENTIALS,
  0x03: ['credentials', 'The provider does not offer this account a transceiver bind'],
  0x05: ['temporary', 'The provider says that this account is already connected elsewhere'],
  0x53: ['credentials', 'The provider refused the system type'],
};

const SUBMIT_STATUSES: Meanings = {
  ...WRONG_CREDENTIALS,
  0x01: ['permanent', 'The provider says that the text is too long'],
  0x04: ['temporary', 'The provider lost the connection'],
  0x08: ['temporary', 'The provider has a fault'],
  0x0a: ['permanent', "The provider does not accept this channel's sender"],
  0x0b: ['permanent', 'The provider says that this number is not valid'],
  0x14: ['temporary', "The provider's queue is full"],
  0x58: ['temporary', 'The provider asks for fewer texts a second'],
  0x64: ['temporary', 'The provider cannot take texts just now'],
};

function toFault(meanings: Meanings, status: number, otherwise: [FaultKind, string]): ProviderError {
  const [kind, reason] = meanings[status] ?? otherwise;
  // Providers' manuals and support desks go by the code.
  return new ProviderError(kind, `${reason} (SMPP 0x${status.toString(16).toUpperCase().padStart(2, '0')})`);
}

export function bindFault(status: number): ProviderError {
  return toFault(BIND_STATUSES, status, ['temporary', 'The provider refused the connection']);
}

export function submitFault(status: number): ProviderError {
  return toFault(SUBMIT_STATUSES, status, ['permanent', 'The provider refused the text']);
}
