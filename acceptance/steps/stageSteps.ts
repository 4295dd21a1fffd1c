import { screen } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { addStageTemplate } from '../../dev/testing/arrangeCompany';
import { pressButton, toggleCheckbox } from '../../dev/testing/interactions';
import { sortBy } from '../../src/shared/lib/collections';
import { getRecordBy } from '../support/getRecordBy';
import { openJob } from '../support/navigation';
import { world } from '../support/World';

type TemplateRow = Record<'name' | 'checklist', string>;
type StageRow = Record<'name' | 'state', string>;

export const stageSteps: StepDefinitions = ({ given, when, then }) => {
  given('this stage template:', async (rows: TemplateRow[]) => {
    for (const { name, checklist } of rows) {
      await addStageTemplate(world.company.admin, name, checklist.split(', '));
    }
  });

  when(/^they open the stage "([^"]+)"$/, async (name: string) => {
    await openJob();
    await pressButton(name);
  });

  when(/^they tick "([^"]+)"$/, async (name: string) => {
    await toggleCheckbox(name);
    await screen.findByRole('checkbox', { name, checked: true });
  });

  then('the job lists these stages:', async (expectedRows: StageRow[]) => {
    const stages = await screen.findAllByRole('button', { name: /Not started|In progress|Finished/ });
    expect(stages).toHaveLength(expectedRows.length);
    expectedRows.forEach(({ name, state }, index) => {
      expect(stages[index]).toHaveTextContent(new RegExp(`^${name}.*${state}`));
    });
  });

  then('the server has these stages:', (expectedRows: StageRow[]) =>
    world.waitForServer(({ jobStage }) =>
      expect(sortBy(jobStage, stage => stage.order)).toMatchObject(expectedRows),
    ),
  );

  then(/^the server has the stage "([^"]+)" with the state "([^"]+)"$/, (name: string, state: string) =>
    world.waitForServer(({ jobStage }) => expect(getRecordBy(jobStage, 'name', name).state).toBe(state)),
  );
};
