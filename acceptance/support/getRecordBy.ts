export function getRecordBy<Row, Field extends keyof Row & string>(
  records: Row[],
  field: Field,
  value: Row[Field],
): Row {
  const record = records.find(candidate => candidate[field] === value);
  if (!record) {
    throw new Error(`no record has ${field}=${value}`);
  }
  return record;
}
