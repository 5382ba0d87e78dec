export const ask = (requester, addressee) =>
  requester.post('/connections', { addresseeId: addressee.id });

export async function connect(requester, addressee) {
  const { id } = await ask(requester, addressee);
  return addressee.post(`/connections/${id}/accept`);
}
