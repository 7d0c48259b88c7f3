import { STAGES, needsLab } from '@drug-test-ordering/contract';
import type { OrderDetail, OrderStatus } from '@drug-test-ordering/contract';
import type { Tone } from '../../shared/theme';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  ordered: 'quiet',
  passport_ready: 'accent',
  collected: 'ink',
  at_lab: 'ink',
  // Not green: the chip must not suggest an outcome.
  result_ready: 'violet',
  cancelled: 'danger',
};

export type Step = {
  status: OrderStatus;
  state: 'done' | 'upcoming' | 'notNeeded';
  /** Missing also from a done stage that the feed skipped. */
  at?: string;
};

export const orderSteps = ({
  status,
  kind,
  events,
}: Pick<OrderDetail, 'status' | 'kind' | 'events'>): Step[] => {
  const timeOf = (wanted: OrderStatus) =>
    events.find(event => event.status === wanted)?.at;
  if (status === 'cancelled') {
    return [...STAGES.filter(timeOf), status].map(each => ({
      status: each,
      state: 'done',
      at: timeOf(each),
    }));
  }
  return STAGES.map((stage, index): Step => {
    const at = timeOf(stage);
    if (stage === 'at_lab' && !needsLab(kind) && !at) {
      return { status: stage, state: 'notNeeded' };
    }
    const isDone = index <= STAGES.indexOf(status);
    return { status: stage, state: isDone ? 'done' : 'upcoming', at };
  });
};

export const hasPassport = (status: OrderStatus): boolean =>
  status !== 'ordered' && status !== 'cancelled';
