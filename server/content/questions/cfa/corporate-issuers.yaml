exam: CFA
part: corporateIssuers
questions:
  - id: cfa-corporate-issuers-001
    stem: >-
      In a limited partnership, unlimited liability is borne by:
    correct: The general partner
    distractors:
      - The limited partners
      - All partners equally
      - None of the partners
    explanation: >-
      The general partner runs the business and answers for its debts. Limited partners risk only what they
      invest.
    difficulty: 1
  - id: cfa-corporate-issuers-002
    stem: >-
      Which is a typical disadvantage of the corporate form?
    correct: Profits may be taxed twice
    distractors:
      - Owners have unlimited liability
      - Ownership is hard to transfer
      - The firm ends when an owner dies
    explanation: >-
      Profit can be taxed in the company and again as dividends. Shareholders' liability is limited to their
      investment.
    difficulty: 1
  - id: cfa-corporate-issuers-003
    stem: >-
      A company goes public without underwriters and without issuing new shares. This is a:
    correct: Direct listing
    distractors:
      - Traditional initial public offering
      - Private placement
      - Leveraged buyout
    explanation: >-
      Existing shares simply begin trading on an exchange. A traditional IPO uses underwriters and usually
      raises capital.
    difficulty: 2
  - id: cfa-corporate-issuers-004
    stem: >-
      A special purpose acquisition company is:
    correct: A listed shell that raises cash to buy a private business
    distractors:
      - A subsidiary that holds securitized loans on behalf of bondholders
      - A private fund that lends to start-ups
      - A state agency that privatizes firms
    explanation: >-
      It goes public first and then seeks a target to merge with. The vehicle holding securitized loans is a
      special purpose entity.
    difficulty: 2
  - id: cfa-corporate-issuers-005
    stem: >-
      Shareholders of a heavily indebted company may favor riskier projects than lenders do because they:
    correct: Keep the upside while their losses are limited
    distractors:
      - Are paid before the lenders in a liquidation
      - Receive a fixed return
      - Are personally liable for the debt
    explanation: >-
      Shareholders gain from success while lenders bear much of a failure. It is the lenders whose return is
      fixed.
    difficulty: 2
  - id: cfa-corporate-issuers-006
    stem: >-
      A chief executive makes value-destroying acquisitions to increase her prestige. This is a conflict
      between:
    correct: Managers and shareholders
    distractors:
      - Shareholders and creditors
      - Customers and suppliers
      - Controlling and minority shareholders
    explanation: >-
      An agent is pursuing her own interest at the owners' expense. No controlling shareholder is involved in
      this empire building.
    difficulty: 1
  - id: cfa-corporate-issuers-007
    stem: >-
      A dual-class share structure typically allows founders to:
    correct: Keep control with a minority of the capital
    distractors:
      - Rank ahead of the creditors in a liquidation
      - Avoid publishing audited accounts
      - Receive guaranteed dividends
    explanation: >-
      Their shares carry extra votes. This separates control from economic ownership without changing their
      rank against creditors.
    difficulty: 2
  - id: cfa-corporate-issuers-008
    stem: >-
      Which board committee oversees financial reporting and internal controls?
    correct: Audit committee
    distractors:
      - Compensation committee
      - Nomination committee
      - Investment committee
    explanation: >-
      It monitors the accounts and the work of the auditors. The nomination committee deals with board
      composition.
    difficulty: 1
  - id: cfa-corporate-issuers-009
    stem: >-
      Which pay structure best aligns executives with long-term shareholders?
    correct: Shares that vest over several years
    distractors:
      - A cash bonus based on quarterly revenue
      - A fixed salary only
      - A bonus based on total assets
    explanation: >-
      Deferred shares tie wealth to lasting value. Revenue or asset targets reward size even when it destroys
      value.
    difficulty: 2
  - id: cfa-corporate-issuers-010
    stem: >-
      A staggered board tends to:
    correct: Slow down a change of control
    distractors:
      - Make hostile takeovers easier
      - Put all directors up for election every year
      - Guarantee that directors are independent
    explanation: >-
      Only some of the directors can be replaced at each election. That protects incumbents rather than
      helping bidders.
    difficulty: 2
  - id: cfa-corporate-issuers-011
    stem: >-
      An activist asks other shareholders for their votes in order to replace directors. This is a:
    correct: Proxy contest
    distractors:
      - Tender offer
      - Poison pill
      - Rights offering
    explanation: >-
      The activist seeks voting authority rather than ownership. A tender offer seeks to buy the shares
      themselves.
    difficulty: 2
  - id: cfa-corporate-issuers-012
    stem: >-
      Stakeholder theory differs from shareholder theory by:
    correct: Also weighing the interests of employees, customers and others
    distractors:
      - Focusing only on the share price
      - Putting creditors in charge of the board
      - Rejecting the need for profit
    explanation: >-
      It broadens the groups whose interests governance should serve. It still recognizes that a company must
      be profitable.
    difficulty: 1
  - id: cfa-corporate-issuers-013
    stem: >-
      New carbon rules make a company's coal reserves uneconomic to extract. This is an example of:
    correct: Transition risk
    distractors:
      - Physical climate risk
      - Governance risk
      - Settlement risk
    explanation: >-
      The loss comes from the shift to a low-carbon economy. Physical risk is damage from events such as
      floods.
    difficulty: 2
  - id: cfa-corporate-issuers-014
    stem: >-
      Which change shortens the cash conversion cycle?
    correct: Negotiating longer payment terms with suppliers
    distractors:
      - Giving customers longer to pay
      - Holding more safety stock
      - Paying suppliers earlier
    explanation: >-
      The cycle is inventory days plus receivable days minus payable days. Longer customer terms lengthen it.
    difficulty: 2
  - id: cfa-corporate-issuers-015
    stem: >-
      A retailer has a negative cash conversion cycle. This means that it:
    correct: Collects from customers before it pays suppliers
    distractors:
      - Sells its goods for less than they cost
      - Has negative operating cash flow
      - Pays suppliers before it receives their goods
    explanation: >-
      Suppliers are in effect financing its operations. The measure concerns timing and says nothing about
      margins.
    difficulty: 2
  - id: cfa-corporate-issuers-016
    stem: >-
      Which is a secondary source of liquidity?
    correct: Selling operating assets
    distractors:
      - Cash held at the bank
      - An existing committed credit line
      - Cash flow from normal operations
    explanation: >-
      Secondary sources alter the business and often signal distress. Drawing on an existing credit line is a
      routine primary source.
    difficulty: 2
  - id: cfa-corporate-issuers-017
    stem: >-
      Which is a pull on liquidity rather than a drag?
    correct: Suppliers shorten their credit terms
    distractors:
      - Customers pay their invoices more slowly
      - Inventory becomes obsolete
      - Bad debts increase
    explanation: >-
      A pull accelerates outflows or restricts credit. Slow collections and unsold stock delay inflows and are
      drags.
    difficulty: 3
  - id: cfa-corporate-issuers-018
    stem: >-
      A conservative approach to working capital involves:
    correct: More liquid assets and more long-term financing
    distractors:
      - Fewer liquid assets and more short-term financing
      - Funding permanent needs with overdrafts
      - Keeping inventory as low as possible
    explanation: >-
      It accepts a higher cost in exchange for a low risk of running out of cash. Reliance on short-term
      funding is aggressive.
    difficulty: 2
  - id: cfa-corporate-issuers-019
    stem: >-
      A supplier offers terms of 2/10, net 30, and the company can borrow at 8% a year. It should:
    correct: Borrow if needed and pay on day 10
    distractors:
      - Pay on day 30, since 2% is less than 8%
      - Pay on day 20
      - Pay on the day of the invoice
    explanation: >-
      Forgoing 2% for 20 extra days costs about (100/98)^(365/20) - 1 = 44.6% a year. Comparing 2% directly
      with 8% ignores the different periods.
    difficulty: 2
  - id: cfa-corporate-issuers-020
    stem: >-
      Which item should be excluded from a project's cash flows?
    correct: A market study that has already been paid for
    distractors:
      - Sales lost by the company's other products
      - Additional working capital
      - Rent forgone on a building that it will use
    explanation: >-
      A sunk cost is the same whatever the decision. Lost sales and forgone rent are incremental and must be
      counted.
    difficulty: 1
  - id: cfa-corporate-issuers-021
    stem: >-
      NPV and IRR rank two mutually exclusive projects differently. The company should choose the one with
      the:
    correct: Higher positive NPV
    distractors:
      - Higher IRR
      - Shorter payback period
      - Smaller initial investment
    explanation: >-
      NPV measures the wealth added. A higher IRR on a smaller or shorter project may add less.
    difficulty: 2
  - id: cfa-corporate-issuers-022
    stem: >-
      A project may have more than one IRR when:
    correct: Its cash flows change sign more than once
    distractors:
      - Its cash inflows differ from one year to the next
      - Its NPV is negative
      - It lasts more than ten years
    explanation: >-
      Each change of sign can add a solution to the IRR equation. Uneven inflows after a single outlay still
      give one IRR.
    difficulty: 2
  - id: cfa-corporate-issuers-023
    stem: >-
      A project with conventional cash flows has an IRR below its cost of capital. Its NPV is:
    correct: Negative
    distractors:
      - Positive
      - Zero
      - Equal to the initial outlay
    explanation: >-
      Discounting at a rate above the IRR makes the inflows worth less than the outlay. NPV is zero only at
      the IRR.
    difficulty: 1
  - id: cfa-corporate-issuers-024
    stem: >-
      A power plant can switch between gas and oil as prices change. This real option is:
    correct: A flexibility option
    distractors:
      - An abandonment option
      - A timing option
      - An expansion option
    explanation: >-
      Management can alter inputs once the plant is operating. A timing option concerns when to invest.
    difficulty: 2
  - id: cfa-corporate-issuers-025
    stem: >-
      Which project may be undertaken despite having a negative stand-alone NPV?
    correct: Legally required emissions equipment
    distractors:
      - An optional product launch
      - An expansion into a new country
      - A discretionary share investment
    explanation: >-
      Compliance can be a condition for continuing a profitable business. Optional expansion should earn its
      cost of capital.
    difficulty: 2
  - id: cfa-corporate-issuers-026
    stem: >-
      A company creates value for its investors when its return on invested capital exceeds its:
    correct: Weighted average cost of capital
    distractors:
      - After-tax cost of debt
      - Revenue growth rate
      - Return on capital in the previous year
    explanation: >-
      Invested capital must earn what lenders and shareholders together require. Covering the cost of debt
      alone leaves equity underpaid.
    difficulty: 2
  - id: cfa-corporate-issuers-027
    stem: >-
      Discounting real cash flows at a nominal rate when inflation is positive tends to:
    correct: Understate a project's NPV
    distractors:
      - Overstate a project's NPV
      - Leave a project's NPV correct
      - Raise a project's initial outlay
    explanation: >-
      The rate includes inflation while the inflows do not, so they are discounted too heavily. Cash flows and
      rate must be on the same basis.
    difficulty: 3
  - id: cfa-corporate-issuers-028
    stem: >-
      A stable utility evaluates a risky software venture at its own company-wide cost of capital. It will
      probably:
    correct: Overvalue the venture
    distractors:
      - Undervalue the venture
      - Value the venture correctly
      - Understate the venture's IRR
    explanation: >-
      The rate is too low for the venture's risk. The discount rate should reflect the project, not the
      company that funds it.
    difficulty: 2
  - id: cfa-corporate-issuers-029
    stem: >-
      The weights in a weighted average cost of capital should ideally be based on:
    correct: Target proportions at market value
    distractors:
      - Historical book values
      - The funding of the most recent project
      - Equal shares of debt and equity
    explanation: >-
      The cost of capital looks forward to how the company will be financed. Book values reflect past
      transactions.
    difficulty: 1
  - id: cfa-corporate-issuers-030
    stem: >-
      Other things equal, a higher corporate tax rate lowers the cost of:
    correct: Debt, if interest is deductible
    distractors:
      - Preferred shares
      - Retained earnings
      - Newly issued common shares
    explanation: >-
      Deductible interest saves more tax at a higher rate. Preferred dividends are paid from after-tax profit
      and give no such saving.
    difficulty: 2
  - id: cfa-corporate-issuers-031
    stem: >-
      Under Modigliani and Miller's assumptions without taxes, more debt:
    correct: Raises the cost of equity and leaves WACC unchanged
    distractors:
      - Lowers WACC because debt is a cheaper source than equity
      - Raises the value of the company
      - Lowers the cost of equity
    explanation: >-
      Shareholders demand more as their risk increases. That exactly offsets the greater weight of cheap debt.
    difficulty: 2
  - id: cfa-corporate-issuers-032
    stem: >-
      With corporate taxes and no distress costs, Modigliani and Miller find that company value is highest
      with:
    correct: Almost all debt
    distractors:
      - No debt
      - Equal amounts of debt and equity
      - Any mix of debt and equity
    explanation: >-
      Every additional unit of debt adds a tax shield at no cost. The mix is irrelevant only without taxes.
    difficulty: 3
  - id: cfa-corporate-issuers-033
    stem: >-
      In the static trade-off theory, the optimal debt level balances:
    correct: Tax shields against expected costs of financial distress
    distractors:
      - Dividends against share repurchases
      - Current assets against current liabilities
      - Fixed costs against variable costs
    explanation: >-
      Debt adds value until the extra distress cost matches the extra tax saving. Fixed versus variable costs
      concerns operating leverage.
    difficulty: 2
  - id: cfa-corporate-issuers-034
    stem: >-
      Under the pecking order theory, managers prefer to finance with:
    correct: Internal funds, then debt, then equity
    distractors:
      - Debt, then internal funds, then equity
      - Equity, then debt, then internal funds
      - Internal funds, then equity, then debt
    explanation: >-
      They favor the sources that reveal least to less-informed investors. Equity comes last because issuing
      it suggests overvaluation.
    difficulty: 2
  - id: cfa-corporate-issuers-035
    stem: >-
      According to the free cash flow hypothesis, debt can add value by:
    correct: Limiting the cash that managers can waste
    distractors:
      - Reducing the probability of financial distress
      - Increasing managers' discretion
      - Lowering the cost of equity
    explanation: >-
      Required payments impose discipline and reduce agency costs. Debt increases rather than reduces distress
      risk.
    difficulty: 3
  - id: cfa-corporate-issuers-036
    stem: >-
      Which company can support the highest proportion of debt?
    correct: A mature toll road operator
    distractors:
      - A biotechnology start-up with no revenue
      - A mineral exploration company
      - A young video game studio
    explanation: >-
      Stable cash flows and long-lived assets support fixed payments. Start-ups with uncertain revenue rely on
      equity.
    difficulty: 1
  - id: cfa-corporate-issuers-037
    stem: >-
      An app offers basic features at no charge and sells advanced ones. Its pricing model is:
    correct: Freemium
    distractors:
      - Dynamic pricing
      - Bundling
      - Razor and blades
    explanation: >-
      A free tier attracts users, some of whom upgrade. Razor and blades sells cheap equipment that needs
      costly consumables.
    difficulty: 1
  - id: cfa-corporate-issuers-038
    stem: >-
      A marketplace becomes more useful to buyers as more sellers join, and the reverse. This is:
    correct: A two-sided network effect
    distractors:
      - An economy of scope
      - Vertical integration
      - Price discrimination between users
    explanation: >-
      Each group's participation raises the value for the other. Economies of scope are cost savings from
      offering several products.
    difficulty: 2
  - id: cfa-corporate-issuers-039
    stem: >-
      Compared with owning its restaurants, a chain that franchises them usually has:
    correct: Lower capital needs and royalty-based revenue
    distractors:
      - Higher capital needs and more direct control
      - Higher revenue from each restaurant
      - More employees of its own
    explanation: >-
      Franchisees fund and run the outlets and pay fees. The franchisor records those fees rather than the
      outlets' full sales.
    difficulty: 2
  - id: cfa-corporate-issuers-040
    stem: >-
      A manufacturer starts selling online to consumers instead of through retailers. It gains:
    correct: Direct access to customers and their data
    distractors:
      - Freedom from all of its distribution costs
      - A longer chain of intermediaries
      - Protection from competitors
    explanation: >-
      A direct channel gives it the customer relationship and the retail margin. It must now pay for marketing
      and delivery itself.
    difficulty: 2
