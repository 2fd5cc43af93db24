import type { ComponentProps } from 'react';

import type { Client } from '@/types/client';

import { ClientBadges } from '../client/ClientBadges';
import { PersonRow } from '../client/PersonRow';

/** A booking's client, with whether she is a VIP and how often she has not come. */
export function BookedClient(props: ComponentProps<typeof PersonRow> & { client: Client }) {
  const { client } = props;
  const hasBadges = client.isVip || client.noShowCount > 0;
  return (
    <PersonRow
      {...props}
      badges={hasBadges && <ClientBadges client={client} isOverdue={false} />}
    />
  );
}
