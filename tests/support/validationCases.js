import casesByEntity from '../cases/validation.json';

function expandValue(value) {
  return value?.count ? value.repeat.repeat(value.count) : value;
}

function expandCase(entity, base, testCase) {
  const { field, isValid } = testCase;
  const value = expandValue(testCase.value);
  return {
    title: `${entity}.${field} = ${JSON.stringify(testCase.value)}`,
    entity,
    field,
    isValid,
    values: { ...base, [field]: value },
    expected: 'expected' in testCase ? testCase.expected : value,
  };
}

const cases = Object.entries(casesByEntity).flatMap(([entity, group]) =>
  group.cases.map((testCase) => expandCase(entity, group.base, testCase)),
);

export const VALID_CASES = cases.filter(({ isValid }) => isValid);
export const INVALID_CASES = cases.filter(({ isValid }) => !isValid);
