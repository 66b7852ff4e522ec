export interface Account {
  id: string;
  email: string;
  displayName: string;
}

export interface Partnership {
  partner: Account | null;
  incomingInvites: { id: string; from: Account }[];
  outgoingInvite: { id: string; toEmail: string } | null;
}
