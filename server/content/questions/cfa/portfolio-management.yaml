exam: CFA
part: portfolioManagement
questions:
  - id: cfa-portfolio-management-001
    stem: >-
      Offered a certain EUR 100 or a gamble with an expected value of EUR 100, a risk-averse investor:
    correct: Prefers the certain amount
    distractors:
      - Prefers the gamble
      - Is indifferent between them
      - Rejects both
    explanation: >-
      She requires extra expected return to bear risk. Indifference would show risk neutrality.
    difficulty: 1
  - id: cfa-portfolio-management-002
    stem: >-
      With risk on the horizontal axis, a more risk-averse investor has indifference curves that are:
    correct: Steeper
    distractors:
      - Flatter
      - Horizontal
      - Downward sloping
    explanation: >-
      She needs more additional return for each unit of risk. Horizontal curves belong to a risk-neutral
      investor.
    difficulty: 2
  - id: cfa-portfolio-management-003
    stem: >-
      Combining two risky assets gives a standard deviation below their weighted average whenever their
      correlation is:
    correct: Less than +1
    distractors:
      - Negative, and only then
      - Zero, and only then
      - Exactly +1
    explanation: >-
      Any imperfect correlation lets some fluctuations offset each other. It does not have to be negative.
    difficulty: 1
  - id: cfa-portfolio-management-004
    stem: >-
      Two risky assets can be combined, without short sales, into a risk-free portfolio if their correlation
      is:
    correct: '-1'
    distractors:
      - '0'
      - '+0.5'
      - '+1'
    explanation: >-
      With perfect negative correlation, suitable weights make the movements cancel exactly. Zero correlation
      reduces risk but leaves some.
    difficulty: 2
  - id: cfa-portfolio-management-005
    stem: >-
      The efficient frontier consists of the portfolios that:
    correct: Offer the highest expected return for each level of risk
    distractors:
      - Lie below the global minimum-variance portfolio
      - Hold all assets in equal weights
      - Have no systematic risk
    explanation: >-
      No other risky portfolio offers more return for the same risk. Those below the global minimum-variance
      portfolio are dominated.
    difficulty: 2
  - id: cfa-portfolio-management-006
    stem: >-
      The slope of a capital allocation line equals the risky portfolio's:
    correct: Sharpe ratio
    distractors:
      - Beta
      - Treynor ratio
      - Jensen's alpha
    explanation: >-
      The line plots expected return against total risk, so its slope is excess return per unit of standard
      deviation. The Treynor ratio uses beta instead.
    difficulty: 2
  - id: cfa-portfolio-management-007
    stem: >-
      An investor's optimal portfolio lies where:
    correct: Her highest attainable indifference curve touches the allocation line
    distractors:
      - The allocation line meets the vertical axis
      - The efficient frontier has its lowest risk
      - Expected return is at its maximum
    explanation: >-
      That point gives the greatest utility among the feasible choices. The minimum-risk portfolio ignores her
      willingness to trade risk for return.
    difficulty: 2
  - id: cfa-portfolio-management-008
    stem: >-
      Under two-fund separation, investors with the same expectations but different risk aversion hold:
    correct: The same risky portfolio in different amounts
    distractors:
      - Different risky portfolios in the same amounts
      - Only the risk-free asset
      - Identical overall portfolios
    explanation: >-
      All choose the tangency portfolio for their risky holdings. Risk aversion determines only its mix with
      the risk-free asset.
    difficulty: 3
  - id: cfa-portfolio-management-009
    stem: >-
      A portfolio on the capital market line to the right of the market portfolio involves:
    correct: Borrowing at the risk-free rate
    distractors:
      - Lending at the risk-free rate
      - Short selling the market portfolio
      - Taking on unsystematic risk
    explanation: >-
      More than 100% of wealth is invested in the market. Lending places a portfolio to the left of it.
    difficulty: 2
  - id: cfa-portfolio-management-010
    stem: >-
      Which risk can diversification largely eliminate?
    correct: A product recall at one company
    distractors:
      - A worldwide recession
      - A general rise in interest rates
      - An unexpected surge in inflation
    explanation: >-
      Company-specific events offset each other across many holdings. Economy-wide shocks are systematic and
      remain.
    difficulty: 1
  - id: cfa-portfolio-management-011
    stem: >-
      Stock X has higher total volatility but a lower beta than stock Y. Under the CAPM, X has:
    correct: A lower expected return
    distractors:
      - A higher expected return
      - The same expected return
      - An expected return equal to the risk-free rate
    explanation: >-
      Only systematic risk is rewarded. The extra volatility of X is diversifiable and earns no premium.
    difficulty: 2
  - id: cfa-portfolio-management-012
    stem: >-
      A stock whose forecast return plots above the security market line is:
    correct: Undervalued
    distractors:
      - Overvalued
      - Fairly valued
      - Free of systematic risk
    explanation: >-
      It offers more than the return required for its beta, so its price is too low. Overvalued stocks plot
      below the line.
    difficulty: 2
  - id: cfa-portfolio-management-013
    stem: >-
      Under the CAPM, an asset with a negative beta has an expected return:
    correct: Below the risk-free rate
    distractors:
      - Equal to the risk-free rate
      - Above the market return
      - That is necessarily negative
    explanation: >-
      It acts as insurance, so investors accept less than the risk-free rate. The return can still be
      positive.
    difficulty: 3
  - id: cfa-portfolio-management-014
    stem: >-
      Unlike the capital market line, the security market line:
    correct: Applies to individual securities as well as portfolios
    distractors:
      - Measures risk by standard deviation
      - Applies only to efficient portfolios
      - Passes through the origin
    explanation: >-
      It prices any asset by its beta. Standard deviation and efficient portfolios belong to the capital
      market line.
    difficulty: 2
  - id: cfa-portfolio-management-015
    stem: >-
      The slope of the security market line is the:
    correct: Market risk premium
    distractors:
      - Risk-free rate
      - Beta of the security
      - Standard deviation of the market
    explanation: >-
      Each unit of beta earns the market's expected return above the risk-free rate. Beta is the horizontal
      axis, not the slope.
    difficulty: 1
  - id: cfa-portfolio-management-016
    stem: >-
      Which is an assumption of the CAPM?
    correct: Investors have homogeneous expectations
    distractors:
      - Investors have different holding periods
      - Trading involves significant costs
      - Large investors can influence prices
    explanation: >-
      Shared expectations lead everyone to the same risky portfolio. The model also assumes a single period,
      frictionless markets and price takers.
    difficulty: 2
  - id: cfa-portfolio-management-017
    stem: >-
      Regressing a stock's excess returns on the market's excess returns gives a slope that estimates its:
    correct: Beta
    distractors:
      - Alpha
      - Total risk
      - Sharpe ratio
    explanation: >-
      The slope measures sensitivity to the market. Alpha is the intercept.
    difficulty: 2
  - id: cfa-portfolio-management-018
    stem: >-
      Which measure best evaluates a poorly diversified portfolio that is an investor's entire wealth?
    correct: Sharpe ratio
    distractors:
      - Treynor ratio
      - Jensen's alpha
      - Beta
    explanation: >-
      The investor bears total risk, which the Sharpe ratio uses. Treynor and Jensen consider systematic risk
      only.
    difficulty: 2
  - id: cfa-portfolio-management-019
    stem: >-
      A positive Jensen's alpha shows that a portfolio:
    correct: Earned more than the CAPM required for its beta
    distractors:
      - Earned more than the market index
      - Had less volatility than the market
      - Had a beta greater than one
    explanation: >-
      Alpha is return in excess of the risk-adjusted requirement. A low-beta portfolio can have a positive
      alpha while trailing the market.
    difficulty: 2
  - id: cfa-portfolio-management-020
    stem: >-
      The M-squared measure always ranks portfolios in the same order as:
    correct: The Sharpe ratio
    distractors:
      - The Treynor ratio
      - Jensen's alpha
      - Their unadjusted returns
    explanation: >-
      It restates the Sharpe ratio as a return at the market's volatility. The Treynor ratio uses beta and may
      rank differently.
    difficulty: 3
  - id: cfa-portfolio-management-021
    stem: >-
      During a severe market crisis, the benefit of diversification usually:
    correct: Falls as correlations rise
    distractors:
      - Rises as correlations fall
      - Is unchanged
      - Rises as volatility rises
    explanation: >-
      Risky assets tend to fall together under stress. Correlations from calm periods therefore overstate the
      protection.
    difficulty: 2
  - id: cfa-portfolio-management-022
    stem: >-
      Writing the investment policy statement belongs to which step of portfolio management?
    correct: Planning
    distractors:
      - Execution
      - Feedback
      - Rebalancing
    explanation: >-
      Planning establishes the client's objectives and constraints. Execution then builds the portfolio to
      meet them.
    difficulty: 1
  - id: cfa-portfolio-management-023
    stem: >-
      Which investor typically has the longest horizon and a high risk tolerance?
    correct: A university endowment
    distractors:
      - A commercial bank
      - A property and casualty insurer
      - A money market fund
    explanation: >-
      An endowment is meant to last indefinitely and spends little each year. Banks and casualty insurers must
      keep assets liquid.
    difficulty: 2
  - id: cfa-portfolio-management-024
    stem: >-
      Which defined benefit plan has the greatest need for liquidity?
    correct: One whose members are mostly retired
    distractors:
      - One whose members are mostly young employees
      - One with contributions well above benefit payments
      - One that has just been created
    explanation: >-
      Pensions in payment require regular cash. A young workforce brings in contributions long before drawing
      benefits.
    difficulty: 2
  - id: cfa-portfolio-management-025
    stem: >-
      Which vehicle is most likely to trade at a large, persistent discount to net asset value?
    correct: A closed-end fund
    distractors:
      - An open-end mutual fund
      - A large equity index ETF
      - A money market fund
    explanation: >-
      Its shares cannot be redeemed, so supply and demand set the price. Creation and redemption keep an ETF
      close to its asset value.
    difficulty: 2
  - id: cfa-portfolio-management-026
    stem: >-
      Unlike shares of an open-end mutual fund, ETF shares:
    correct: Trade throughout the day at market prices
    distractors:
      - Are bought only at the closing net asset value
      - Cannot be sold short
      - Carry no management fee
    explanation: >-
      ETFs are listed and trade like stocks. Dealing once a day at net asset value describes the mutual fund.
    difficulty: 1
  - id: cfa-portfolio-management-027
    stem: >-
      In a separately managed account, the client:
    correct: Directly owns the individual securities
    distractors:
      - Owns units of a pool shared with other investors
      - Cannot impose investment restrictions
      - Is guaranteed the benchmark return
    explanation: >-
      Direct ownership allows tailoring to tax needs and preferences. Owning units describes a pooled fund.
    difficulty: 2
  - id: cfa-portfolio-management-028
    stem: >-
      A wealthy client with a secure income and a long horizon is very anxious about losses. Her risk profile
      is:
    correct: High ability and low willingness
    distractors:
      - Low ability and high willingness
      - High ability and high willingness
      - Low ability and low willingness
    explanation: >-
      Ability depends on financial circumstances, and willingness on attitude. Her anxiety does not reduce her
      financial capacity.
    difficulty: 2
  - id: cfa-portfolio-management-029
    stem: >-
      A client is eager to take risk but has little capacity to absorb losses. The adviser should generally:
    correct: Set a low risk tolerance and explain why
    distractors:
      - Set a high risk tolerance, as the client wishes
      - Average the two assessments
      - Use leverage to close the gap
    explanation: >-
      The lower of ability and willingness normally governs. Averaging would still expose the client to losses
      that he cannot afford.
    difficulty: 2
  - id: cfa-portfolio-management-030
    stem: >-
      Which is a relative risk objective?
    correct: Keep tracking error below 2% a year
    distractors:
      - Lose no more than 5% in any twelve months
      - Keep volatility below 10% a year
      - Preserve the initial capital
    explanation: >-
      Tracking error is measured against a benchmark. Limits on loss or volatility are absolute.
    difficulty: 1
  - id: cfa-portfolio-management-031
    stem: >-
      A client must pay for a house from her portfolio in six months. In her policy statement, this is mainly
      a:
    correct: Liquidity constraint
    distractors:
      - Legal constraint
      - Tax constraint
      - Relative return objective
    explanation: >-
      A known withdrawal requires assets that can be sold safely in time. No law is restricting how she
      invests.
    difficulty: 1
  - id: cfa-portfolio-management-032
    stem: >-
      Asset classes are best defined so that correlations are:
    correct: High within a class and low between classes
    distractors:
      - Low within a class and high between classes
      - High both within and between classes
      - Low both within and between classes
    explanation: >-
      Each class should contain similar assets and behave differently from the others. High correlations
      between classes would add little diversification.
    difficulty: 2
  - id: cfa-portfolio-management-033
    stem: >-
      A manager temporarily overweights equities because she expects a rally. This is:
    correct: Tactical asset allocation
    distractors:
      - Strategic asset allocation
      - Security selection
      - Rebalancing to the policy weights
    explanation: >-
      She deliberately departs from long-term weights on a short-term view. Strategic allocation sets those
      long-term weights.
    difficulty: 2
  - id: cfa-portfolio-management-034
    stem: >-
      After a strong equity rally, rebalancing a stock and bond portfolio to its policy weights requires:
    correct: Selling equities and buying bonds
    distractors:
      - Buying equities and selling bonds
      - Raising the target weight of equities
      - Selling both equities and bonds
    explanation: >-
      Equities have drifted above their target and increased the portfolio's risk. Raising the target would
      change the policy rather than restore it.
    difficulty: 2
  - id: cfa-portfolio-management-035
    stem: >-
      A core-satellite portfolio combines:
    correct: A large passive holding with smaller active ones
    distractors:
      - A large active holding with smaller passive ones
      - Domestic bonds with foreign bonds only
      - Long positions with equal short positions
    explanation: >-
      The core gives cheap market exposure while satellites seek alpha. Reversing the roles would lose the
      cost advantage.
    difficulty: 2
  - id: cfa-portfolio-management-036
    stem: >-
      A fund excludes all tobacco and weapons producers. This approach is:
    correct: Negative screening
    distractors:
      - Best-in-class selection
      - Impact investing
      - Shareholder engagement
    explanation: >-
      It removes whole activities from the investable universe. Best-in-class selection keeps the leaders in
      each sector.
    difficulty: 1
  - id: cfa-portfolio-management-037
    stem: >-
      Compared with emotional biases, cognitive errors are:
    correct: More easily corrected by education and information
    distractors:
      - Harder to correct by education
      - Caused mainly by feelings and impulses
      - Found only in individual investors
    explanation: >-
      They come from faulty reasoning, which can be shown and fixed. Emotional biases often have to be
      accommodated instead.
    difficulty: 2
  - id: cfa-portfolio-management-038
    stem: >-
      An investor sells winners quickly but keeps losers to avoid realizing a loss. This reflects:
    correct: Loss aversion
    distractors:
      - Risk aversion
      - Hindsight bias
      - Availability bias
    explanation: >-
      Losses hurt more than equal gains please, producing the disposition effect. Holding on to losers is
      risk-seeking rather than risk-averse.
    difficulty: 1
  - id: cfa-portfolio-management-039
    stem: >-
      An investor reads only the articles that support her view of a stock. This is:
    correct: Confirmation bias
    distractors:
      - Anchoring bias
      - Framing bias
      - Self-control bias
    explanation: >-
      She seeks agreeable evidence and ignores the rest. Anchoring is reliance on an initial number.
    difficulty: 1
  - id: cfa-portfolio-management-040
    stem: >-
      A client gambles with his bonus but invests his salary cautiously, treating them as different money.
      This is:
    correct: Mental accounting
    distractors:
      - Endowment bias
      - Regret aversion
      - Representativeness bias
    explanation: >-
      Money is interchangeable, yet he sorts it by source. Endowment bias would mean overvaluing an asset
      because he owns it.
    difficulty: 2
  - id: cfa-portfolio-management-041
    stem: >-
      A client demands more for her inherited shares than she would ever pay to buy them. This is:
    correct: Endowment bias
    distractors:
      - Availability bias
      - Illusion of control
      - Hindsight bias
    explanation: >-
      Ownership alone raises the value that she assigns. Illusion of control concerns a belief that one can
      influence outcomes.
    difficulty: 2
  - id: cfa-portfolio-management-042
    stem: >-
      After a crash that he never predicted, a manager sincerely recalls having seen it coming. This is:
    correct: Hindsight bias
    distractors:
      - Conservatism bias
      - Status quo bias
      - Framing bias
    explanation: >-
      Knowing the outcome distorts his memory of what he expected. Conservatism is slowness to update a view.
    difficulty: 2
  - id: cfa-portfolio-management-043
    stem: >-
      A client accepts a plan with a 90% chance of success but rejects the same plan described as having a 10%
      chance of failure. This is:
    correct: Framing bias
    distractors:
      - Overconfidence bias
      - Mental accounting
      - Anchoring bias
    explanation: >-
      The presentation changes her choice although the facts are identical. Anchoring would involve adjusting
      too little from a starting figure.
    difficulty: 2
  - id: cfa-portfolio-management-044
    stem: >-
      An investor credits gains to his skill, blames losses on bad luck and trades ever more. He shows:
    correct: Overconfidence fed by self-attribution
    distractors:
      - Regret aversion
      - Status quo bias
      - Conservatism in the face of new information
    explanation: >-
      Taking credit only for successes inflates his view of his ability. Regret aversion more often leads to
      inaction or herding.
    difficulty: 2
  - id: cfa-portfolio-management-045
    stem: >-
      The goal of risk management is to:
    correct: Align the risks taken with the organization's tolerance
    distractors:
      - Eliminate every risk
      - Minimize the volatility of earnings
      - Predict each loss before it occurs
    explanation: >-
      Organizations must take risk to earn returns, so the task is to choose it deliberately. Eliminating risk
      would eliminate the reward.
    difficulty: 1
  - id: cfa-portfolio-management-046
    stem: >-
      Setting an organization's overall risk tolerance is the responsibility of its:
    correct: Governing body
    distractors:
      - Trading desks
      - External auditor
      - Internal audit team
    explanation: >-
      The board decides how much risk is acceptable for the whole enterprise. Trading desks operate within the
      resulting limits.
    difficulty: 2
  - id: cfa-portfolio-management-047
    stem: >-
      A portfolio's one-day 5% value at risk is EUR 2 million. This means that:
    correct: A loss of at least EUR 2 million is expected on 5% of days
    distractors:
      - The largest possible daily loss is EUR 2 million
      - The average daily loss is EUR 2 million
      - The loss on the worst 5% of days averages EUR 2 million
    explanation: >-
      Value at risk is a threshold that the worst outcomes exceed. It is not a maximum, and the average beyond
      it is conditional value at risk.
    difficulty: 2
  - id: cfa-portfolio-management-048
    stem: >-
      An employee's input error causes a large trading loss. This is:
    correct: Operational risk
    distractors:
      - Market risk
      - Credit risk
      - Liquidity risk
    explanation: >-
      The loss comes from a failure of people or processes. Market risk concerns price moves on intended
      positions.
    difficulty: 1
  - id: cfa-portfolio-management-049
    stem: >-
      Buying an insurance policy against fire is an example of:
    correct: Risk transfer
    distractors:
      - Risk shifting
      - Risk avoidance
      - Self-insurance
    explanation: >-
      The risk passes to an insurer in return for a premium. Risk shifting reshapes the distribution of
      outcomes, typically with derivatives.
    difficulty: 2
  - id: cfa-portfolio-management-050
    stem: >-
      Risk budgeting consists of:
    correct: Allocating the tolerated risk among activities or investments
    distractors:
      - Setting the annual cost of the risk department
      - Holding cash equal to expected losses
      - Deciding how much total risk is acceptable
    explanation: >-
      It determines where risk is taken. How much risk is acceptable in total is the earlier decision on risk
      tolerance.
    difficulty: 2
