import type { ErrorBody, ErrorCode, ErrorDetails, Refusal } from '@rideshare/rules';

const ERRORS: Record<ErrorCode, [status: number, message: string]> = {
  invalid_input: [400, 'The request is malformed.'],
  unauthorised: [401, 'Sign in to continue.'],
  card_declined: [402, 'The card was declined.'],
  not_found: [404, 'Not found.'],
  outside_zone: [409, 'Outside the service area.'],
  too_close: [409, 'The origin and the destination are less than 200 m apart.'],
  too_soon: [409, 'That time is too soon for a scheduled ride.'],
  too_far_ahead: [409, 'That time is too far ahead.'],
  outside_hours: [409, 'The service is closed at that time.'],
  not_eligible: [409, 'That option is not available to this rider.'],
  no_stop_nearby: [409, 'No usable stop is within walking distance.'],
  no_vehicle: [409, 'No vehicle can take this ride.'],
  proposal_expired: [409, 'The offer has expired.'],
  proposal_unavailable: [409, 'The offer is no longer available.'],
  trip_limit: [409, 'A rider may hold one ride now and five scheduled rides.'],
  card_required: [409, 'Add a card to book this ride.'],
  card_in_use: [409, 'The card backs a trip that is not yet settled.'],
  invalid_state: [409, 'That is not possible in the current state.'],
  active_trip: [409, 'Finish or cancel every trip first.'],
  cancel_cost_changed: [409, 'Cancelling now costs more than the amount accepted.'],
  place_limit: [409, 'No more places can be saved.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many calls. Try again shortly.'],
  server_error: [500, 'Something went wrong on the server.'],
  processor_unavailable: [503, 'The card processor did not answer.'],
};

/** An error whose body is meant for the caller. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorBody;

  constructor(problem: ErrorDetails & { code: ErrorCode; message?: string }) {
    const [statusCode, usualMessage] = ERRORS[problem.code];
    super(problem.message ?? usualMessage);
    this.statusCode = statusCode;
    this.body = { error: { ...problem, message: this.message } };
  }
}

export function refuseIf(refusal: Refusal | null): void {
  if (refusal) throw new ApiError(refusal);
}
