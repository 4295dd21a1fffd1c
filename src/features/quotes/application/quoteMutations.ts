import { createQuote, deleteQuote, updateQuote } from './draftMutations';
import { addLeadEmail, changeRecipient, extendQuote, sendQuote } from './sendMutations';

export const quoteMutations = [
  createQuote,
  updateQuote,
  deleteQuote,
  addLeadEmail,
  sendQuote,
  changeRecipient,
  extendQuote,
];
