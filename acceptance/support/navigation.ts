import { openTab, pressButton } from '../../dev/testing/interactions';
import { CUSTOMER_NAME } from './arrangeHome';

export async function openLead(): Promise<void> {
  await openTab('Leads');
  await pressButton(new RegExp(CUSTOMER_NAME));
}

export async function openJob(): Promise<void> {
  await openTab('Jobs');
  await pressButton(new RegExp(CUSTOMER_NAME));
}
