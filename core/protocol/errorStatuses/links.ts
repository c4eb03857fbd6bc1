export const linksErrorStatuses = {
  link_code_unknown: 404,
  link_code_used: 409,
  link_code_expired: 410,
  link_code_own: 400,
  already_linked: 409,
  peer_blocked: 409,
  too_many_coaches: 409,
  too_many_links: 409,
  too_many_codes: 409,
  too_many_assignments: 409,
  due_date_past: 400,
} as const;
