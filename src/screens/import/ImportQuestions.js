import { OptionChips } from '../../components/ui/Chip.js';
import { Row } from '../../components/ui/Flex.js';
import { Section } from '../../components/ui/Section.js';
import { countRows } from '../../domain/import/importPlan.js';

const DUPLICATE_OPTIONS = [
  { value: 'update', label: 'Update the part' },
  { value: 'skip', label: 'Skip the row' },
];

function Question({ prompt, options, answer, onAnswer }) {
  return (
    <Section title={prompt}>
      <Row
        role="radiogroup"
        aria-label={prompt}
        shouldWrap
        style={{ columnGap: 8, marginVertical: -4 }}
      >
        <OptionChips
          options={options}
          selectedValue={answer}
          variant="surface"
          onSelect={onAnswer}
        />
      </Row>
    </Section>
  );
}

/** What the file leaves open: how to read its dates and numbers, and what to do with existing parts. */
export function ImportQuestions({ kind, draft }) {
  const { rows, questions, choices, changeChoices } = draft;
  return (
    <>
      {questions.map(({ key, prompt, options }) => (
        <Question
          key={key}
          prompt={prompt}
          options={options}
          answer={choices.answers[key]}
          onAnswer={(answer) => changeChoices({ answers: { ...choices.answers, [key]: answer } })}
        />
      ))}
      {kind.canUpdate && countRows(rows, 'existing') > 0 && (
        <Question
          prompt="Part number already here"
          options={DUPLICATE_OPTIONS}
          answer={choices.onDuplicate}
          onAnswer={(onDuplicate) => changeChoices({ onDuplicate })}
        />
      )}
    </>
  );
}
