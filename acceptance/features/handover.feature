Feature: Handover and maintenance

  Background:
    Given a company
    And this stage template:
      | name | checklist   |
      | Base | Slab poured |
    And a maintenance period of 365 days

  Scenario: 11. Signing the handover starts the maintenance period
    Given a job that is ready to sign
    And the supervisor opens the app
    When they open the handover
    And the customer signs it
    Then they see "Signed"
    And the server has the job with the status "maintenance"
    And maintenance ends 365 days after the handover date, on screen and on the server

  Scenario: 12. A request is refused after the maintenance period
    Given a job that was handed over on 2024-03-15
    And the customer opens the app
    When they open the Requests tab
    And they tap "Raise a request"
    Then they see "Maintenance period has ended"
    And they see "Cover for this home ran to 15 Mar 2025, so new requests can't be raised here."
    And the server also refuses their request with "Maintenance period has ended"
    And the server has the job with the status "closed"

  Scenario: 12b. A request is accepted during the maintenance period
    Given a job that was handed over today
    And the customer opens the app
    When they open the Requests tab
    And they raise the request "Tap drips"
    Then the server has only the open request "Tap drips"
