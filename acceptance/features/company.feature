Feature: Company setup

  Scenario: 1. A new company has no leads
    Given a new admin with no company opens the app
    When they set up the company "Banksia Homes"
    Then they are on the Leads tab
    And they see the button "Add your first lead"
    And the server has the company "Banksia Homes" with no leads
