import type { Schemas } from '../../../shared/api';

export type CompanyFields = Required<Schemas['CompanyFields']>;
export type Currency = Schemas['Currency'];
