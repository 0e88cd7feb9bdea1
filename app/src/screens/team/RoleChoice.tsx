import { roleSchema, type Role } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { Labelled, SegmentedTabs } from '../../ui';

export const ROLES: Record<Role, { title: string; rights: string }> = {
  agent: { title: 'Agent', rights: 'Answers chats, and edits contacts and tags.' },
  admin: { title: 'Admin', rights: 'Also sees every chat, and manages channels, flows and the team.' },
};

const SEGMENTS = roleSchema.options.map((value) => ({ value, title: ROLES[value].title }));

export function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactElement {
  return (
    <Labelled label="Role" hint={ROLES[value].rights}>
      <SegmentedTabs role="radio" label="Role" segments={SEGMENTS} value={value} onChange={onChange} />
    </Labelled>
  );
}
