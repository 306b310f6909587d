/** Stores the account's id at the gateway. A null `gatewayAccountId` turns online pay off. */
export const setGatewayAccount = (transaction, gatewayAccountId) => {
  const { accountId } = transaction;
  transaction.createRecord('paymentAccounts', accountId, { gatewayAccountId });
  transaction.updateRecord('accounts', accountId, {
    paymentsConnected: gatewayAccountId !== null,
  });
};

/** `reader` is an AccountReader or a transaction. Returns null while no account is connected. */
export const findGatewayAccountId = async reader =>
  (await reader.findRecord('paymentAccounts', reader.accountId))
    ?.gatewayAccountId ?? null;
