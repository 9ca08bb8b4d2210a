const AccountRow = () => null;

export default AccountRow;
