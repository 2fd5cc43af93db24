export default {
  paidBy: 'Paid by',
  voided: 'Voided',
  types: {
    checkout: 'Payment',
    quickSale: 'Quick sale',
    fee: 'Fee',
    refund: 'Refund',
    writeOff: 'Written off',
  },
};
