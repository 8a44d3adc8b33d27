export const navigation = {
  tabs: {
    Account: 'Account',
    Analytics: 'Analytics',
    Issues: 'Issues',
    Live: 'Live',
    Messages: 'Messages',
    Reports: 'Reports',
    Setup: 'Setup',
    Tonight: 'Tonight',
  },
};
