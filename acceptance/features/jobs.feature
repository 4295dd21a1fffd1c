Feature: Jobs

  Background:
    Given a company
    And this stage template:
      | name       | checklist                       |
      | Site works | Site cleared, Set-out confirmed |
      | Base       | Slab poured                     |
      | Frame      | Frame inspection passed         |

  Scenario: 6. Converting a won lead copies the stage template and opens the selections
    Given this colour catalogue:
      | category | name      | upgradePrice |
      | Roof     | Charcoal  | 0.00         |
      | Bricks   | Sandstone | 0.00         |
    And a won lead
    And the sales consultant opens the app
    When they convert the lead to a job
    Then the job lists these stages:
      | name       | state       |
      | Site works | Not started |
      | Base       | Not started |
      | Frame      | Not started |
    And the server has these stages:
      | name       | state       |
      | Site works | not_started |
      | Base       | not_started |
      | Frame      | not_started |
    When they tap "Colours"
    Then they see 2 selections marked "Open"
    And the server has these selections:
      | category | status | lockedOption |
      | Roof     | open   |              |
      | Bricks   | open   |              |

  Scenario: 8. A stage can be completed only when every item is ticked
    Given a job
    And the supervisor opens the app
    When they open the stage "Site works"
    And they tick "Site cleared"
    And they tap "Mark stage complete"
    Then they see "Tick 1 more item first"
    And the server has the stage "Site works" with the state "in_progress"
    When they tick "Set-out confirmed"
    And they tap "Mark stage complete"
    Then they see "Complete"
    And the server has the stage "Site works" with the state "complete"
    When the customer opens the app
    And they open the Progress tab
    Then they see "33% complete"
