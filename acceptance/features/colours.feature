Feature: Colour selections

  Scenario: 7. Selections can be submitted only when every category is chosen, and are then locked
    Given a company
    And this stage template:
      | name | checklist   |
      | Base | Slab poured |
    And this colour catalogue:
      | category | name      | upgradePrice |
      | Roof     | Charcoal  | 0.00         |
      | Roof     | Harbour   | 850.00       |
      | Bricks   | Chalk     | 2400.50      |
      | Bricks   | Bluestone | 2900.00      |
    And a job
    And the customer opens the app
    When they open the Colours tab
    And they choose "Harbour" for "Roof"
    And they submit their colours
    Then they see "Before you submit, choose: Bricks"
    And the category "Bricks" is marked "Choice needed"
    When they choose "Chalk" for "Bricks"
    And they submit their colours
    And they tap "Submit and lock"
    Then they see "Your colours are locked in"
    And they see "$3,250.50"
    And the server has these selections:
      | category | status | lockedOption |
      | Roof     | locked | Harbour      |
      | Bricks   | locked | Chalk        |
