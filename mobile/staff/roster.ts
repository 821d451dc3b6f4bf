import type { MemberLocation } from '@/location/memberLocations';

export interface Roster {
  /** Reconnecting or out of contact, longest silence first. */
  outOfContact: MemberLocation[];
  /** In join order, so that a row does not move under the guide's finger. */
  inContact: MemberLocation[];
}

export function groupCustomers(locations: readonly MemberLocation[]): Roster {
  const customers = locations.filter(({ member }) => !member.isSelf);
  return {
    outOfContact: customers
      .filter(({ member }) => member.connection !== 'connected')
      .sort((first, second) => Date.parse(first.member.lastSeen) - Date.parse(second.member.lastSeen)),
    inContact: customers.filter(({ member }) => member.connection === 'connected'),
  };
}
