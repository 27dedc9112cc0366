export const pickFields = (record, fieldNames) => Object.fromEntries(fieldNames.map(name => [name, record[name]]));

export const pickChangedFields = (originalRecord, record) =>
  Object.fromEntries(Object.entries(record).filter(([name, value]) => value !== originalRecord[name]));
