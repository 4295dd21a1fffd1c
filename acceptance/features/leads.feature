Feature: Leads

  Scenario: 2. A lead needs a phone or an e-mail, and its phone is stored in international form
    Given a company
    And the sales consultant opens the app
    When they save a new lead with only the name "Amara Okafor"
    Then they see "Add a phone number or an e-mail"
    When they add the phone "0412 345 678" and save
    Then they see "+61 412 345 678"
    And the server has the lead "Amara Okafor" with the phone "+61412345678"
