export const pickFields = (record, fieldNames) => Object.fromEntries(fieldNames.map(name => [name, record[name]]));

export const pickChangedFields = (originalRecord, record) =>
  Object.fromEntries(Object.entries(record).filter(([name, value]) => value !== originalRecord[name]));

export const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
