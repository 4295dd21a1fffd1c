Feature: Quotes

  Background:
    Given a company

  Scenario: 3. The total is the sum of the items less the discount
    Given a lead
    And the sales consultant opens the app
    When they start a quote with these items:
      | description    | quantity | unitPrice |
      | Skylight       | 2        | 1,000     |
      | Rainwater tank | 1        | 500       |
    And they add a discount of "200"
    Then the quote's total shows "$2,300.00"
    When they tap "Save draft"
    Then the server has these quotes:
      | version | status | total   |
      | 1       | draft  | 2300.00 |

  Scenario: 4. Sending a new version supersedes the previous one
    Given a lead
    And the sales consultant opens the app
    When they start a quote with these items:
      | description | quantity | unitPrice |
      | Base house  | 1        | 368,900   |
    And they send the quote
    And they duplicate the quote as a new version
    And they add a discount of "8,900"
    And they send the quote
    Then they see "Version 1 · Superseded"
    And the server has these quotes:
      | version | status     | total     |
      | 1       | superseded | 368900.00 |
      | 2       | sent       | 360000.00 |
    Given the customer has redeemed their invite
    When the customer opens the app
    And they open the Quotes tab
    Then they see version 2 and no other
    And the quote's total shows "$360,000.00"

  Scenario: 5. Accepting a quote wins the lead
    Given a customer with a sent quote
    And the customer opens the app
    When they open the Quotes tab
    And they tap "Accept"
    And they tap "Accept quote"
    Then they see "Accepted"
    And the server has these quotes:
      | version | status   | total     |
      | 1       | accepted | 368900.00 |
    When the sales consultant opens the app
    Then the lead is listed as "Won"
    And the server has the lead with the status "won"
