import type { VoiceEndReason } from '@evenweek/domain';

import type { CallLimits } from './limits';

export interface RegisteredCall {
  readonly address: string;
  end: (reason: VoiceEndReason) => Promise<void>;
}

/** The open sockets of this server process. */
export class CallRegistry {
  /** The member of each socket; null until it is admitted. */
  private readonly memberIds = new Map<RegisteredCall, string | null>();

  constructor(private readonly limits: CallLimits) {}

  /** Returns false when the socket's address has too many unauthenticated sockets. */
  addSocket(call: RegisteredCall): boolean {
    const pendingCount = [...this.memberIds].filter(
      ([other, memberId]) => memberId === null && other.address === call.address,
    ).length;
    if (pendingCount >= this.limits.maxPendingSocketsPerAddress) return false;
    this.memberIds.set(call, null);
    return true;
  }

  /** Ends the member's earlier call on this process. Returns false at capacity. */
  admitMember(call: RegisteredCall, memberId: string): boolean {
    const otherMemberIds = new Set(this.memberIds.values());
    otherMemberIds.delete(null);
    otherMemberIds.delete(memberId);
    if (otherMemberIds.size >= this.limits.maxCallCount) return false;
    for (const [other, otherMemberId] of this.memberIds)
      if (otherMemberId === memberId) void other.end('replaced');
    this.memberIds.set(call, memberId);
    return true;
  }

  removeSocket(call: RegisteredCall): void {
    this.memberIds.delete(call);
  }

  async endAllCalls(reason: VoiceEndReason): Promise<void> {
    await Promise.all([...this.memberIds.keys()].map((call) => call.end(reason)));
  }
}
