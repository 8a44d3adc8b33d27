import { useState, type ReactElement } from 'react';

import type { Invitation } from '../../services/invitationQueries';
import type { RootScreenProps } from '../../types/navigation';
import { InvitationForm } from './components/InvitationForm';
import { InvitationResult } from './components/InvitationResult';

export function InviteScreen({
  navigation,
  route,
}: RootScreenProps<'Invite'>): ReactElement {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const { role = 'porter', propertyId } = route.params ?? {};
  return invitation ? (
    <InvitationResult
      invitation={invitation}
      onInviteAnother={() => setInvitation(null)}
      onClose={navigation.goBack}
    />
  ) : (
    <InvitationForm
      initialRole={role}
      initialPropertyIds={propertyId ? [propertyId] : []}
      onCreated={setInvitation}
      onClose={navigation.goBack}
    />
  );
}
