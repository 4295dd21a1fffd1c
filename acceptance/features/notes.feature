Feature: Site notes

  Background:
    Given a company
    And this stage template:
      | name | checklist   |
      | Base | Slab poured |
    And a job
    And the supervisor opens the app
    And they open the stage "Base"

  Scenario: 9. A note added offline is sent when the connection returns
    Given the phone goes offline
    When they add the note "Steel is tied" with a photo
    Then the pending badge shows 1
    And the server has no notes
    When the phone goes online
    Then the pending badge clears
    And the server has only the note "Steel is tied", with its photo

  Scenario: 9b. A note whose response is lost is stored once
    Given the next response from "/notes" is lost
    When they add the note "Steel is tied" with a photo
    Then the phone sends "POST /notes" twice
    And the pending badge clears
    And the server has only the note "Steel is tied", with its photo

  Scenario: 10. A note is saved without coordinates when location permission is denied
    Given the phone denies location permission
    When they add the note "Steel is tied"
    Then they see the note "Steel is tied" with no location
    And the server has only the note "Steel is tied", without coordinates

  Scenario: 10b. A note is saved with coordinates when location permission is granted
    When they add the note "Steel is tied"
    Then the server has only the note "Steel is tied", with the phone's coordinates
