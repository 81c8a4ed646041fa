exam: CFA
part: financialStatementAnalysis
questions:
  - id: cfa-financial-statement-analysis-001
    stem: >-
      The first step in analyzing a company's financial statements is to:
    correct: Define the purpose and context of the analysis
    distractors:
      - Compute the main ratios
      - Collect the latest filings
      - Forecast next year's earnings
    explanation: >-
      The purpose determines which data and tools are needed. Collecting filings comes only once the question
      is clear.
    difficulty: 1
  - id: cfa-financial-statement-analysis-002
    stem: >-
      An unmodified audit opinion provides:
    correct: Reasonable assurance of fair presentation
    distractors:
      - A guarantee that no fraud has occurred in the year
      - An endorsement of the shares
      - Proof that every transaction was checked
    explanation: >-
      Auditors give reasonable assurance that statements are free of material misstatement. They test samples,
      so they cannot guarantee the absence of fraud.
    difficulty: 1
  - id: cfa-financial-statement-analysis-003
    stem: >-
      An auditor finds a misstatement that is material but not pervasive, and management will not correct it.
      The opinion will be:
    correct: Qualified
    distractors:
      - Adverse
      - Unmodified
      - Disclaimed
    explanation: >-
      A qualified opinion flags a specific material exception. An adverse opinion is for misstatements that
      are both material and pervasive.
    difficulty: 2
  - id: cfa-financial-statement-analysis-004
    stem: >-
      A company's depreciation methods and useful lives are described in the:
    correct: Notes to the financial statements
    distractors:
      - Statement of changes in shareholders' equity
      - Proxy statement
      - Auditor's engagement letter
    explanation: >-
      The notes set out accounting policies and estimates. A proxy statement deals with shareholder votes and
      executive pay.
    difficulty: 1
  - id: cfa-financial-statement-analysis-005
    stem: >-
      In December, a publisher receives cash for magazines to be delivered next year. It records:
    correct: A contract liability
    distractors:
      - Revenue for the full amount
      - A trade receivable
      - An increase in retained earnings
    explanation: >-
      The publisher still owes the magazines, so the cash creates a liability. Revenue follows delivery rather
      than payment.
    difficulty: 1
  - id: cfa-financial-statement-analysis-006
    stem: >-
      A booking platform arranges hotel stays but never controls the rooms. Compared with reporting as a
      principal, it shows:
    correct: Lower revenue and a higher net margin
    distractors:
      - Lower revenue and lower net income
      - Higher revenue and a lower net margin
      - The same revenue and higher net income
    explanation: >-
      An agent reports only its commission as revenue. Profit is unchanged, so the margin rises rather than
      income falling.
    difficulty: 2
  - id: cfa-financial-statement-analysis-007
    stem: >-
      A contract bundles a machine with three years of distinct maintenance services. The price is allocated
      according to:
    correct: Relative stand-alone selling prices
    distractors:
      - The timing of the customer's cash payments
      - The amounts printed on the invoice
      - An equal split
    explanation: >-
      Each performance obligation receives a share based on its stand-alone price. Billing terms do not
      determine the allocation.
    difficulty: 2
  - id: cfa-financial-statement-analysis-008
    stem: >-
      In the year of the outlay, capitalizing a cost instead of expensing it results in:
    correct: Higher profit and higher operating cash flow
    distractors:
      - Higher profit and lower operating cash flow
      - Lower profit and higher total assets
      - Higher profit and higher investing cash flow
    explanation: >-
      Capitalizing defers the expense and classifies the payment as investing. Investing cash flow is
      therefore lower, not higher.
    difficulty: 2
  - id: cfa-financial-statement-analysis-009
    stem: >-
      A company lengthens the estimated useful life of its trucks. It applies the change:
    correct: Prospectively
    distractors:
      - Retrospectively to all periods shown
      - Directly to opening retained earnings
      - Through other comprehensive income
    explanation: >-
      A change in estimate affects current and future periods only. Retrospective application is for changes
      in policy and corrections of errors.
    difficulty: 2
  - id: cfa-financial-statement-analysis-010
    stem: >-
      The results of a major business line that has been sold are shown:
    correct: Separately, net of tax, after continuing operations
    distractors:
      - Within operating profit
      - In other comprehensive income
      - Only in the notes
    explanation: >-
      Discontinued operations are separated because they will not generate future earnings. Leaving them in
      operating profit would distort forecasts.
    difficulty: 2
  - id: cfa-financial-statement-analysis-011
    stem: >-
      A convertible bond whose conversion would raise earnings per share is:
    correct: Excluded from diluted EPS
    distractors:
      - Included in diluted EPS only
      - Included in basic EPS only
      - Included in both basic and diluted EPS
    explanation: >-
      Antidilutive securities are ignored, so diluted EPS cannot exceed basic EPS. Being convertible is not
      enough for inclusion.
    difficulty: 2
  - id: cfa-financial-statement-analysis-012
    stem: >-
      Under the treasury stock method, a profitable company's options are dilutive when the exercise price is:
    correct: Below the average share price for the period
    distractors:
      - Above the average share price for the period
      - Above the year-end share price
      - Equal to the average share price
    explanation: >-
      The assumed proceeds then repurchase fewer shares than are issued. With a higher exercise price,
      exercise would be antidilutive.
    difficulty: 3
  - id: cfa-financial-statement-analysis-013
    stem: >-
      In computing weighted average shares, a stock split on 1 October is:
    correct: Applied from the start of the year
    distractors:
      - Weighted for the last three months of the year
      - Ignored until the next year
      - Applied only to diluted EPS
    explanation: >-
      A split brings in no resources, so it is applied retroactively to the shares outstanding before it. Time
      weighting is for issues and buybacks.
    difficulty: 2
  - id: cfa-financial-statement-analysis-014
    stem: >-
      A vertical common-size balance sheet expresses each item as a percentage of:
    correct: Total assets
    distractors:
      - Revenue
      - Total equity
      - Its base-year amount
    explanation: >-
      Dividing by total assets makes companies of different sizes comparable. Revenue is the base for the
      income statement.
    difficulty: 1
  - id: cfa-financial-statement-analysis-015
    stem: >-
      Under IFRS, goodwill acquired in a business combination is:
    correct: Tested for impairment at least annually
    distractors:
      - Amortized over a maximum of twenty years
      - Revalued to fair value each year
      - Expensed on acquisition
    explanation: >-
      Goodwill has no determinable life and is not amortized under IFRS. It can be written down but never
      revalued upward.
    difficulty: 2
  - id: cfa-financial-statement-analysis-016
    stem: >-
      Under IFRS, which outlay can be capitalized as an intangible asset?
    correct: Development costs of a demonstrably viable product
    distractors:
      - Research into possible new materials
      - Advertising to build a brand
      - Training for new employees
    explanation: >-
      Development costs are capitalized once feasibility and the other criteria are met. Research is too
      uncertain and is expensed.
    difficulty: 2
  - id: cfa-financial-statement-analysis-017
    stem: >-
      An unrealized gain on a bond measured at fair value through other comprehensive income increases:
    correct: Equity but not net income
    distractors:
      - Both net income and equity
      - Net income but not equity
      - Neither assets nor equity
    explanation: >-
      The gain bypasses profit and accumulates in equity. It would enter net income if the bond were measured
      at fair value through profit or loss.
    difficulty: 2
  - id: cfa-financial-statement-analysis-018
    stem: >-
      Market rates rise after a company buys a bond that it measures at amortized cost. The rise leaves the
      carrying amount:
    correct: Unaffected
    distractors:
      - Lower, with a loss in profit
      - Lower, with a loss in other comprehensive income
      - Higher, with a gain in profit
    explanation: >-
      Amortized cost uses the effective rate set at purchase. Only fair value measurement would recognize the
      fall in market price.
    difficulty: 2
  - id: cfa-financial-statement-analysis-019
    stem: >-
      Buying back shares with cash and holding them in treasury:
    correct: Reduces assets and equity
    distractors:
      - Creates a financial asset of equal value
      - Reduces net income
      - Increases liabilities
    explanation: >-
      Treasury shares are deducted from equity as cash leaves. A company's own shares are not its assets.
    difficulty: 1
  - id: cfa-financial-statement-analysis-020
    stem: >-
      Under US GAAP, interest paid is classified as:
    correct: An operating cash flow
    distractors:
      - A financing cash flow
      - An investing cash flow
      - Operating or financing, by choice
    explanation: >-
      US GAAP puts interest paid in operating activities. Repayment of principal, unlike interest, is
      financing.
    difficulty: 1
  - id: cfa-financial-statement-analysis-021
    stem: >-
      Under the indirect method, which item is added to net income?
    correct: An increase in accounts payable
    distractors:
      - An increase in accounts receivable
      - A gain on the sale of land
      - An increase in inventory
    explanation: >-
      Higher payables mean that some expenses have not yet been paid. Higher receivables are subtracted
      because that revenue has not been collected.
    difficulty: 1
  - id: cfa-financial-statement-analysis-022
    stem: >-
      Why is a gain on selling equipment subtracted from net income in deriving operating cash flow?
    correct: The sale proceeds belong in investing cash flow
    distractors:
      - The sale produced no cash
      - The gain is a financing inflow
      - The gain is exempt from income tax
    explanation: >-
      The entire proceeds are reported as investing, so leaving the gain in would count it twice. The sale
      does produce cash, but not from operations.
    difficulty: 2
  - id: cfa-financial-statement-analysis-023
    stem: >-
      A company acquires a building by issuing shares to the seller. This is reported as:
    correct: A disclosed non-cash transaction
    distractors:
      - An investing outflow and a financing inflow
      - An operating outflow
      - An investing outflow only
    explanation: >-
      No cash moves, so the deal is disclosed outside the cash flow totals. Showing offsetting flows would
      report payments that never occurred.
    difficulty: 2
  - id: cfa-financial-statement-analysis-024
    stem: >-
      Which line appears only in a direct-method presentation of operating cash flow?
    correct: Cash collected from customers
    distractors:
      - Depreciation expense
      - Net income
      - Change in deferred tax liabilities
    explanation: >-
      The direct method lists actual receipts and payments. Depreciation appears as an adjustment under the
      indirect method.
    difficulty: 1
  - id: cfa-financial-statement-analysis-025
    stem: >-
      Inventory rises and accounts payable fall during the year. Cash paid to suppliers is:
    correct: Greater than cost of goods sold
    distractors:
      - Less than cost of goods sold
      - Equal to cost of goods sold
      - Equal to purchases made during the year
    explanation: >-
      The company bought more than it sold and also paid down earlier bills. Payments equal purchases only
      when payables are unchanged.
    difficulty: 2
  - id: cfa-financial-statement-analysis-026
    stem: >-
      When interest paid is included in operating cash flow, free cash flow to the firm is operating cash
      flow:
    correct: Plus after-tax interest, minus net capital expenditure
    distractors:
      - Minus net capital expenditure, plus net borrowing
      - Minus dividends, minus interest
      - Plus depreciation, minus taxes
    explanation: >-
      Cash available to all capital providers is measured before payments to lenders. Adding net borrowing
      instead gives free cash flow to equity.
    difficulty: 3
  - id: cfa-financial-statement-analysis-027
    stem: >-
      With rising costs and stable inventory quantities, FIFO rather than LIFO produces:
    correct: Higher gross profit and higher inventory
    distractors:
      - Higher gross profit and lower inventory
      - Lower gross profit and higher inventory
      - Lower gross profit and lower inventory
    explanation: >-
      FIFO expenses the older, cheaper units and leaves the newer, dearer ones in stock. Both profit and
      inventory are therefore higher.
    difficulty: 1
  - id: cfa-financial-statement-analysis-028
    stem: >-
      Which inventory method is allowed by US GAAP but not by IFRS?
    correct: Last in, first out
    distractors:
      - First in, first out
      - Weighted average cost
      - Specific identification
    explanation: >-
      IFRS prohibits LIFO. Weighted average cost, FIFO and specific identification exist under both
      frameworks.
    difficulty: 1
  - id: cfa-financial-statement-analysis-029
    stem: >-
      Under IFRS, the net realizable value of written-down inventory recovers to above its original cost. The
      company:
    correct: Reverses the write-down, up to original cost
    distractors:
      - Records the inventory at the new, higher value
      - Makes no reversal
      - Credits a revaluation surplus
    explanation: >-
      IFRS requires a reversal limited to the earlier write-down. Ordinary inventory cannot be carried above
      cost.
    difficulty: 2
  - id: cfa-financial-statement-analysis-030
    stem: >-
      An inventory write-down most likely increases that year's:
    correct: Inventory turnover
    distractors:
      - Current ratio
      - Gross profit margin
      - Return on equity
    explanation: >-
      Cost of sales rises and inventory falls, so turnover increases. The current ratio falls because current
      assets are lower.
    difficulty: 2
  - id: cfa-financial-statement-analysis-031
    stem: >-
      After years of rising costs, a LIFO company sells more units than it buys. Its gross margin is most
      likely:
    correct: Temporarily inflated by old, low costs
    distractors:
      - Depressed by recent, high costs
      - Unaffected by the fall in quantities
      - Permanently raised by improved efficiency
    explanation: >-
      Liquidating old layers moves outdated costs into cost of sales. The gain does not reflect efficiency and
      ends when those layers are gone.
    difficulty: 3
  - id: cfa-financial-statement-analysis-032
    stem: >-
      A manufacturer's finished goods grow much faster than sales while its raw materials decline. This most
      likely signals:
    correct: Weakening demand
    distractors:
      - An expected surge in orders
      - Improved inventory turnover
      - A shortage of products to sell
    explanation: >-
      Unsold output is building up while production is being cut. An expected surge would show as rising raw
      materials and work in progress.
    difficulty: 2
  - id: cfa-financial-statement-analysis-033
    stem: >-
      Which cost is included in the carrying amount of inventory?
    correct: Freight to bring materials to the factory
    distractors:
      - Abnormal waste of materials during production
      - Sales commissions
      - Storage of finished goods
    explanation: >-
      Costs of bringing inventory to its present location and condition are capitalized. Abnormal waste and
      selling costs are expensed as incurred.
    difficulty: 2
  - id: cfa-financial-statement-analysis-034
    stem: >-
      In an asset's first year, accelerated rather than straight-line depreciation gives:
    correct: Lower profit and higher asset turnover
    distractors:
      - Lower profit and lower asset turnover
      - Higher profit and higher asset turnover
      - Lower profit and lower pretax cash flow
    explanation: >-
      More depreciation lowers both profit and the asset base, which lifts turnover. Depreciation itself uses
      no cash.
    difficulty: 1
  - id: cfa-financial-statement-analysis-035
    stem: >-
      Under IFRS, an asset is impaired when its carrying amount exceeds:
    correct: The higher of value in use and fair value less disposal costs
    distractors:
      - The lower of value in use and fair value less disposal costs
      - Its undiscounted future cash flows
      - Its original purchase price
    explanation: >-
      Recoverable amount is the better of using or selling the asset. Undiscounted cash flows belong to the US
      GAAP recoverability test.
    difficulty: 2
  - id: cfa-financial-statement-analysis-036
    stem: >-
      An impairment of equipment this year will, other things equal, make next year's:
    correct: Depreciation lower and return on assets higher
    distractors:
      - Depreciation higher and return on assets lower
      - Pretax operating cash flow higher
      - Asset turnover lower
    explanation: >-
      A smaller carrying amount means less depreciation and a smaller denominator. The apparent improvement
      involves no extra pretax cash.
    difficulty: 2
  - id: cfa-financial-statement-analysis-037
    stem: >-
      Under the IFRS revaluation model, a first upward revaluation of a factory:
    correct: Raises equity without raising profit
    distractors:
      - Raises both profit and operating cash flow
      - Raises the debt-to-equity ratio
      - Lowers future depreciation
    explanation: >-
      The increase goes through other comprehensive income to a revaluation surplus. It enters profit only
      when reversing a loss previously recognized there.
    difficulty: 3
  - id: cfa-financial-statement-analysis-038
    stem: >-
      Accumulated depreciation divided by annual depreciation expense estimates the assets':
    correct: Average age
    distractors:
      - Remaining useful life
      - Total useful life
      - Replacement cost
    explanation: >-
      The ratio counts how many years of depreciation have been charged. Remaining life uses net carrying
      amount as the numerator.
    difficulty: 2
  - id: cfa-financial-statement-analysis-039
    stem: >-
      One company bought its brand and an otherwise identical rival built its own. The buyer most likely
      reports:
    correct: Higher total assets
    distractors:
      - Lower total assets
      - Higher asset turnover
      - Lower intangible assets
    explanation: >-
      Purchased brands are recognized as assets, whereas the cost of building a brand is expensed. The buyer's
      asset turnover is therefore lower.
    difficulty: 2
  - id: cfa-financial-statement-analysis-040
    stem: >-
      At the start of a ten-year building lease, a lessee under IFRS recognizes:
    correct: A right-of-use asset and a lease liability
    distractors:
      - A lease receivable and deferred lease income
      - Only a note disclosure
      - An expense for all future rent
    explanation: >-
      The lessee records its right to use the building and the present value of its payments. A lease
      receivable belongs to a finance lessor.
    difficulty: 1
  - id: cfa-financial-statement-analysis-041
    stem: >-
      Under US GAAP, a lessee with an operating lease rather than a finance lease reports in the first year:
    correct: Lower total expense and lower operating cash flow
    distractors:
      - Higher total expense and higher operating cash flow
      - No lease liability
      - Higher interest expense
    explanation: >-
      Operating lease cost is level, whereas finance lease expense is front-loaded. The whole payment is an
      operating outflow, and a liability is recognized in both cases.
    difficulty: 3
  - id: cfa-financial-statement-analysis-042
    stem: >-
      A lessor that classifies a lease as a finance lease:
    correct: Replaces the asset with a lease receivable
    distractors:
      - Keeps the asset and continues to depreciate it
      - Records a right-of-use asset
      - Recognizes level rental income
    explanation: >-
      The risks and rewards have passed to the lessee, so the asset is derecognized. Keeping and depreciating
      it is operating lease accounting.
    difficulty: 2
  - id: cfa-financial-statement-analysis-043
    stem: >-
      In a defined contribution pension plan, investment risk is borne by the:
    correct: Employee
    distractors:
      - Employer
      - Plan's auditor
      - Plan's asset manager
    explanation: >-
      The employer's obligation ends with the agreed contribution. It bears investment risk only under a
      defined benefit plan.
    difficulty: 1
  - id: cfa-financial-statement-analysis-044
    stem: >-
      A defined benefit obligation exceeds the fair value of plan assets. The sponsor's balance sheet shows:
    correct: A net liability for the shortfall
    distractors:
      - The gross obligation and the gross assets separately
      - A net pension asset
      - Nothing until the benefits are paid
    explanation: >-
      The balance sheet reports the plan's funded status as one net figure. The gross amounts are disclosed in
      the notes.
    difficulty: 2
  - id: cfa-financial-statement-analysis-045
    stem: >-
      The expense for equity-settled employee stock options is based on:
    correct: Grant-date fair value, spread over the vesting period
    distractors:
      - Intrinsic value on the exercise date
      - Fair value remeasured at each year-end
      - The cash received on exercise
    explanation: >-
      The award is valued once, at grant, and expensed as employees earn it. Remeasurement applies to
      cash-settled awards.
    difficulty: 2
  - id: cfa-financial-statement-analysis-046
    stem: >-
      Depreciating an asset faster for tax than for financial reporting initially creates:
    correct: A deferred tax liability
    distractors:
      - A deferred tax asset
      - A permanent difference
      - A valuation allowance
    explanation: >-
      Tax is lower now and higher later, so a liability arises. The difference reverses over the asset's life
      and is not permanent.
    difficulty: 2
  - id: cfa-financial-statement-analysis-047
    stem: >-
      A fine that is never tax-deductible:
    correct: Raises the effective tax rate
    distractors:
      - Creates a deferred tax asset
      - Creates a deferred tax liability
      - Raises the statutory tax rate
    explanation: >-
      For a profitable company, the fine lowers pretax profit without lowering tax. No deferred tax arises
      because the difference never reverses.
    difficulty: 2
  - id: cfa-financial-statement-analysis-048
    stem: >-
      An enacted cut in the tax rate affects a company with a net deferred tax liability by:
    correct: Lowering the liability and raising equity
    distractors:
      - Raising the liability and lowering equity
      - Lowering both the liability and equity
      - Leaving existing deferred balances unchanged
    explanation: >-
      Deferred balances are remeasured at the rate expected on reversal. A smaller future tax bill is a gain,
      which raises equity.
    difficulty: 3
  - id: cfa-financial-statement-analysis-049
    stem: >-
      Under US GAAP, an increase in the valuation allowance on deferred tax assets suggests:
    correct: Weaker expected taxable income
    distractors:
      - Stronger expected taxable income
      - A higher tax payment this year
      - Faster tax depreciation
    explanation: >-
      The allowance rises when the assets are less likely to be used. It raises tax expense but does not
      change the current cash payment.
    difficulty: 3
  - id: cfa-financial-statement-analysis-050
    stem: >-
      Warranty costs are expensed at the time of sale but deductible only when paid. This creates:
    correct: A deferred tax asset
    distractors:
      - A deferred tax liability
      - A permanent difference
      - A tax loss carryforward
    explanation: >-
      The company pays more tax now and obtains the deduction later. A liability would arise if the deduction
      came before the expense.
    difficulty: 2
  - id: cfa-financial-statement-analysis-051
    stem: >-
      A company faithfully reports a profit that comes mostly from a one-time land sale. It has:
    correct: High reporting quality and low earnings quality
    distractors:
      - Low reporting quality and high earnings quality
      - Low reporting quality and low earnings quality
      - High reporting quality and high earnings quality
    explanation: >-
      The information is accurate, but the profit is not sustainable. Reporting quality concerns the
      information, while earnings quality concerns the results.
    difficulty: 2
  - id: cfa-financial-statement-analysis-052
    stem: >-
      Which accounting choice is aggressive?
    correct: Lowering the bad debt allowance without cause
    distractors:
      - Shortening the useful lives of production equipment
      - Recognizing an impairment early
      - Increasing the warranty provision
    explanation: >-
      A smaller allowance raises current profit at the expense of later periods. Shorter lives raise current
      expense and are conservative.
    difficulty: 2
  - id: cfa-financial-statement-analysis-053
    stem: >-
      Which pattern is the strongest warning of premature revenue recognition?
    correct: Receivables persistently growing faster than sales
    distractors:
      - Operating cash flow exceeding net income
      - Customer advances growing with sales
      - Days of sales outstanding falling
    explanation: >-
      Revenue booked too early accumulates as uncollected receivables. Cash flow above net income usually
      points to better earnings quality.
    difficulty: 2
  - id: cfa-financial-statement-analysis-054
    stem: >-
      Delaying supplier payments until just after year-end:
    correct: Temporarily raises operating cash flow
    distractors:
      - Raises net income for the year
      - Raises financing cash flow for the year
      - Lowers days of payables
    explanation: >-
      Cash is kept in the business while payables rise. The expenses were already accrued, so net income does
      not change.
    difficulty: 2
  - id: cfa-financial-statement-analysis-055
    stem: >-
      The three conditions commonly present in fraudulent reporting are:
    correct: Motivation, opportunity and rationalization
    distractors:
      - Leverage, illiquidity and volatility
      - Growth, competition and regulation
      - Materiality, prudence and comparability
    explanation: >-
      Fraud typically needs a pressure, weak controls and a self-justification. Leverage can supply a motive
      but is not itself one of the three.
    difficulty: 1
  - id: cfa-financial-statement-analysis-056
    stem: >-
      A manager overstates provisions in a strong year and releases them in a weak one. The effect is to:
    correct: Smooth reported earnings
    distractors:
      - Raise cumulative earnings
      - Smooth operating cash flow
      - Improve the neutrality of reporting
    explanation: >-
      The reserve shifts profit from one period to another. It changes neither total profit nor cash flow.
    difficulty: 3
  - id: cfa-financial-statement-analysis-057
    stem: >-
      Which asset counts in the current ratio but not the quick ratio?
    correct: Inventory
    distractors:
      - Trade receivables
      - Marketable securities
      - Cash equivalents
    explanation: >-
      Inventory must be sold before it turns into cash, so the quick ratio omits it. Receivables are included
      in both.
    difficulty: 1
  - id: cfa-financial-statement-analysis-058
    stem: >-
      A company with a current ratio of 1.5 uses cash to pay suppliers. Its current ratio:
    correct: Rises
    distractors:
      - Falls
      - Stays the same
      - Falls to exactly 1.0
    explanation: >-
      Subtracting the same amount from both terms raises a ratio that is above one. For example, 150/100
      becomes 130/80, or 1.63.
    difficulty: 3
  - id: cfa-financial-statement-analysis-059
    stem: >-
      Return on equity rises while net margin and asset turnover both fall. The cause must be:
    correct: Higher financial leverage
    distractors:
      - Lower financial leverage
      - A lower effective tax rate
      - Better operating efficiency
    explanation: >-
      ROE is net margin times asset turnover times leverage, so the third factor must have risen. Any tax
      effect is already in the net margin.
    difficulty: 2
  - id: cfa-financial-statement-analysis-060
    stem: >-
      In the five-factor DuPont model, a fall in the ratio of pretax income to EBIT indicates:
    correct: Heavier interest costs relative to EBIT
    distractors:
      - A higher effective tax rate
      - A lower gross margin on each unit sold
      - Slower asset turnover
    explanation: >-
      This ratio shows how much operating profit survives interest. Taxes are captured by net income divided
      by pretax income.
    difficulty: 3
  - id: cfa-financial-statement-analysis-061
    stem: >-
      High inventory turnover with sales growth below the industry's most likely suggests:
    correct: Sales lost through insufficient stock
    distractors:
      - A large amount of obsolete inventory on hand
      - Excessive safety stock
      - Overly generous customer credit
    explanation: >-
      Very lean inventory can cause shortages that hold back sales. Obsolete stock would lower turnover
      instead.
    difficulty: 2
  - id: cfa-financial-statement-analysis-062
    stem: >-
      Which ratio best measures a company's ability to service debt from operating profit?
    correct: Interest coverage
    distractors:
      - Current ratio
      - Gross margin
      - Fixed asset turnover
    explanation: >-
      Interest coverage compares EBIT with interest expense. The current ratio compares short-term balances
      and ignores profit.
    difficulty: 1
  - id: cfa-financial-statement-analysis-063
    stem: >-
      An analyst forecasts revenue from GDP growth, industry size and market share. This approach is:
    correct: Top-down
    distractors:
      - Bottom-up
      - Capacity-based
      - A time-series extrapolation
    explanation: >-
      It starts with the economy and narrows to the company. A bottom-up forecast builds from the company's
      own products or stores.
    difficulty: 2
  - id: cfa-financial-statement-analysis-064
    stem: >-
      A company passes a rise in unit input costs on to customers, euro for euro, with no loss of volume. Its
      gross margin percentage:
    correct: Falls
    distractors:
      - Rises
      - Is unchanged
      - Becomes negative
    explanation: >-
      Gross profit is unchanged in euros but revenue is higher. Keeping the percentage constant would require
      a larger price rise.
    difficulty: 3
  - id: cfa-financial-statement-analysis-065
    stem: >-
      An analyst barely revises her earnings model after clear evidence that its assumptions are outdated.
      This shows:
    correct: Conservatism bias
    distractors:
      - Illusion of control
      - Representativeness bias
      - Survivorship bias
    explanation: >-
      Conservatism is the failure to update sufficiently for new information. Illusion of control would show
      as faith that ever more detail makes the model accurate.
    difficulty: 2
  - id: cfa-financial-statement-analysis-066
    stem: >-
      A company highlights an adjusted profit that excludes restructuring charges incurred in each of the last
      six years. An analyst should:
    correct: Treat the charges as a recurring cost of the business
    distractors:
      - Accept the exclusion, since restructuring is unusual
      - Add the charges to revenue
      - Reclassify the charges as financing
    explanation: >-
      Costs that return every year belong in sustainable earnings. Management's label does not make them
      exceptional.
    difficulty: 2
