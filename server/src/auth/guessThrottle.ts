import { normalizeIP } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { MINUTE, type Clock } from '../clock';
import { ApiError } from '../http/apiError';

const WINDOW_MS = 15 * MINUTE;
const GUESSES_PER_ACCOUNT = 10;
const GUESSES_PER_ADDRESS = 100;

interface Tally {
  guesses: number;
  endsAt: number;
}

/** Counts wrong guesses by network address, so a stranger's guesses never lock the real user out. */
export class GuessThrottle {
  private readonly tallies = new LRUCache<string, Tally>({ max: 50_000 });

  constructor(private readonly clock: Clock) {}

  /** Runs a check of a secret. It counts while it runs, so a burst gets no more tries than a sequence. */
  async attempt<Found>(
    address: string,
    account: string,
    check: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    // One IPv6 connection has a whole /64 of addresses to choose from.
    const network = normalizeIP(address);
    const tallies = [
      this.tally(`${network} ${account}`, GUESSES_PER_ACCOUNT),
      this.tally(network, GUESSES_PER_ADDRESS),
    ];
    for (const tally of tallies) tally.guesses += 1;
    const found = await check();
    if (found !== undefined) for (const tally of tallies) tally.guesses -= 1;
    return found;
  }

  private tally(key: string, limit: number): Tally {
    const now = this.clock.now();
    const known = this.tallies.get(key);
    const tally = known && known.endsAt > now ? known : { guesses: 0, endsAt: now + WINDOW_MS };
    if (tally.guesses >= limit)
      throw new ApiError('too_fast', `Too many attempts. Try again in ${Math.ceil((tally.endsAt - now) / MINUTE)} min`);
    this.tallies.set(key, tally);
    return tally;
  }
}
