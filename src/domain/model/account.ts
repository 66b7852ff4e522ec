export interface Account {
  id: string;
  email: string;
  displayName: string;
}

export interface Partnership {
  partner: Account | null;
}
