/** Returns a copy of members with member removed if it is present, and added if it is not. */
export function toggleSetMember<Member>(members: Iterable<Member>, member: Member): Set<Member> {
  const copy = new Set(members);
  if (copy.has(member)) copy.delete(member);
  else copy.add(member);
  return copy;
}
