import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import type { Choice } from '@/components/common/segmented-control';
import { ChoiceField } from '@/components/forms/choice-field';
import { space } from '@/constants/tokens';
import { dateOfWallTime } from '@/domain/calendar';
import { formatFullDate } from '@/domain/format';
import { momentReader, type DateOrder } from '@/domain/import/dates';
import { quoted } from '@/domain/import/problems';
import type { Answers, DateQuestion } from '@/domain/import/read-file';
import { ROLES, rolesOf, withRole, type Column, type Role } from '@/domain/import/roles';

import { Question } from './question';

interface Props {
  columns: Column[];
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

const ORDER_NAMES: Record<DateOrder, string> = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };
const choiceOf = (role: Role) => ({ value: role, label: ROLES[role] });
const ROLE_CHOICES = (Object.keys(ROLES) as Role[]).map(choiceOf);

function dateChoices({ example, orders }: DateQuestion): Choice<DateOrder>[] {
  return orders.map((order) => {
    const moment = momentReader(order)(example);
    return { value: order, label: moment ? formatFullDate(dateOfWallTime(moment.wall)) : ORDER_NAMES[order] };
  });
}

/** What the file leaves open. */
export function Questions({
  columns,
  answers,
  onAnswer,
  dateQuestion,
}: Props & { dateQuestion: DateQuestion | null }) {
  const roles = rolesOf(columns, answers.roles);
  const isAsked = ({ guesses }: Column, index: number) =>
    guesses.length > 1 && (roles[index] === null || index in answers.roles);
  if (!dateQuestion && !columns.some(isAsked)) return null;
  return (
    <Card>
      {dateQuestion && (
        <Question
          label={`Which day is ${dateQuestion.example}?`}
          choices={dateChoices(dateQuestion)}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => onAnswer({ ...answers, dateOrder })}
        />
      )}
      {columns.map(
        ({ name, example, guesses }, index) =>
          isAsked(columns[index]!, index) && (
            <Question
              key={index}
              label={`What is ${quoted(example)} in ${quoted(name)}?`}
              choices={guesses.map(choiceOf)}
              value={roles[index] ?? null}
              onChange={(role) => onAnswer({ ...answers, roles: withRole(answers.roles, index, role) })}
            />
          ),
      )}
    </Card>
  );
}

/** What each column that holds anything is taken for. */
export function ColumnChoices({ columns, answers, onAnswer }: Props) {
  const roles = rolesOf(columns, answers.roles);
  return (
    <Card style={styles.columns}>
      <AppText variant="heading" role="heading">
        Columns
      </AppText>
      {columns.map(({ name, example }, index) => {
        const role = roles[index];
        return (
          example !== '' && (
            <ChoiceField<Role | ''>
              key={index}
              label={name}
              hint={`Such as ${quoted(example)}`}
              choices={role ? ROLE_CHOICES : [{ value: '', label: 'Choose…' }, ...ROLE_CHOICES]}
              value={role ?? ''}
              onChange={(chosen) =>
                chosen && onAnswer({ ...answers, roles: withRole(answers.roles, index, chosen) })
              }
            />
          )
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.lg },
});
