exam: CFA
part: equity
questions:
  - id: cfa-equity-001
    stem: >-
      A listed company sells newly issued shares to the public. This is a:
    correct: Seasoned offering in the primary market
    distractors:
      - Seasoned offering in the secondary market
      - Private placement
      - Initial public offering
    explanation: >-
      Any sale of new shares by the issuer is a primary market transaction. It is not an IPO because the
      shares are already listed.
    difficulty: 1
  - id: cfa-equity-002
    stem: >-
      In a best-efforts offering, the risk that shares go unsold is borne by the:
    correct: Issuer
    distractors:
      - Investment bank
      - Stock exchange
      - Clearinghouse
    explanation: >-
      The bank acts only as an agent. It would bear the risk in an underwritten offering, where it commits to
      buy the issue.
    difficulty: 2
  - id: cfa-equity-003
    stem: >-
      A dealer differs from a broker in that a dealer:
    correct: Trades with clients from its own inventory
    distractors:
      - Only matches buyers with sellers
      - Takes no price risk
      - Guarantees the settlement of all exchange trades
    explanation: >-
      Dealers supply liquidity by taking the other side of trades. Matching parties without taking a position
      is brokerage.
    difficulty: 1
  - id: cfa-equity-004
    stem: >-
      An investor is short a stock at EUR 40 and wants to limit losses if it rises. She should place a:
    correct: Stop buy order at EUR 45
    distractors:
      - Limit buy order at EUR 45
      - Stop sell order at EUR 35
      - Limit sell order at EUR 45
    explanation: >-
      A stop buy is triggered only when the price climbs to its level. A limit buy at EUR 45 would execute
      immediately at about EUR 40.
    difficulty: 2
  - id: cfa-equity-005
    stem: >-
      Compared with a market order, a limit order:
    correct: Controls the price but may not execute
    distractors:
      - Guarantees execution but not the price
      - Guarantees both price and execution
      - Always expires within the hour
    explanation: >-
      A limit sets the worst acceptable price, which the market may never offer. Immediate execution at an
      uncertain price describes a market order.
    difficulty: 1
  - id: cfa-equity-006
    stem: >-
      When a borrowed stock pays a dividend, the short seller:
    correct: Pays an equal amount to the lender
    distractors:
      - Receives the dividend from the issuer
      - Must close the position
      - Shares it equally with the lender
    explanation: >-
      The lender must be left as well off as if it still held the stock. The actual dividend goes to whoever
      bought the shares.
    difficulty: 2
  - id: cfa-equity-007
    stem: >-
      Buying shares on margin rather than with cash:
    correct: Magnifies both percentage gains and losses
    distractors:
      - Magnifies gains while limiting losses to the interest
      - Reduces the volatility of returns
      - Transfers the price risk to the broker
    explanation: >-
      The whole price change falls on a smaller amount of equity. The loan must be repaid whatever happens to
      the shares.
    difficulty: 2
  - id: cfa-equity-008
    stem: >-
      In an order-driven market, which buy order normally executes first?
    correct: The one with the highest price
    distractors:
      - The one entered earliest, at any price
      - The one with the largest size
      - The one with the lowest price
    explanation: >-
      Price priority comes first. Time of entry only breaks ties among orders at the same price.
    difficulty: 2
  - id: cfa-equity-009
    stem: >-
      In a call market, trades take place:
    correct: At set times, at a single clearing price
    distractors:
      - Whenever a buyer and a seller agree on a price
      - Only with designated dealers
      - Only in options
    explanation: >-
      A call market gathers orders and matches them together, concentrating liquidity. Trading at any moment
      describes a continuous market.
    difficulty: 2
  - id: cfa-equity-010
    stem: >-
      A market with low commissions and narrow spreads is best described as:
    correct: Operationally efficient
    distractors:
      - Informationally efficient
      - Allocationally efficient
      - Complete
    explanation: >-
      Operational efficiency concerns the cost of trading. Informational efficiency concerns how well prices
      reflect what is known.
    difficulty: 2
  - id: cfa-equity-011
    stem: >-
      In a price-weighted index, the most influential stock is the one with the highest:
    correct: Share price
    distractors:
      - Market capitalization
      - Trading volume
      - Free float
    explanation: >-
      The index holds one share of each stock, so weight follows price. Company size matters in a
      capitalization-weighted index.
    difficulty: 1
  - id: cfa-equity-012
    stem: >-
      After a constituent's two-for-one split, the divisor of a price-weighted index:
    correct: Falls
    distractors:
      - Rises
      - Is unchanged
      - Is exactly halved in all cases
    explanation: >-
      The sum of prices drops, so the divisor must drop to keep the index level. It does not halve, since the
      other prices are unchanged.
    difficulty: 2
  - id: cfa-equity-013
    stem: >-
      Which index needs the most frequent rebalancing to keep its intended weights?
    correct: Equal-weighted
    distractors:
      - Price-weighted
      - Capitalization-weighted
      - Float-adjusted capitalization-weighted
    explanation: >-
      Any difference in returns moves weights away from equality. Capitalization weights adjust by themselves
      as prices move.
    difficulty: 2
  - id: cfa-equity-014
    stem: >-
      A float adjustment reduces the index weight of companies with:
    correct: Large stakes held by controlling shareholders
    distractors:
      - High price-to-earnings ratios
      - Heavy daily trading
      - Many retail shareholders
    explanation: >-
      Float counts only the shares available to the public. Valuation ratios play no part in the adjustment.
    difficulty: 2
  - id: cfa-equity-015
    stem: >-
      Relative to capitalization weighting, weighting an index by earnings or book value produces a:
    correct: Value tilt
    distractors:
      - Growth tilt
      - Momentum tilt
      - Tilt toward high share prices
    explanation: >-
      Stocks that are cheap relative to fundamentals receive more weight. It is capitalization weighting that
      lets recent winners grow in weight.
    difficulty: 3
  - id: cfa-equity-016
    stem: >-
      A total return index differs from its price return version by including:
    correct: Reinvested dividends
    distractors:
      - An adjustment for inflation
      - Transaction costs
      - More constituents
    explanation: >-
      Total return adds reinvested income to price changes. Both versions hold the same securities and are
      stated in nominal terms.
    difficulty: 1
  - id: cfa-equity-017
    stem: >-
      Changing the list of securities in an index is called:
    correct: Reconstitution
    distractors:
      - Rebalancing
      - Float adjustment
      - Indexation
    explanation: >-
      Reconstitution adds and removes constituents. Rebalancing resets the weights of those already included.
    difficulty: 1
  - id: cfa-equity-018
    stem: >-
      Bond indexes are harder to replicate than equity indexes mainly because:
    correct: Their many constituents often trade infrequently
    distractors:
      - Bond prices are more volatile
      - Their constituents never change
      - Most bonds trade on exchanges
    explanation: >-
      The bond universe is vast, illiquid and constantly renewed by maturities and new issues. Bonds are
      usually less volatile than shares.
    difficulty: 2
  - id: cfa-equity-019
    stem: >-
      If a market is weak-form efficient but not semi-strong-form efficient, abnormal returns can be earned
      consistently from:
    correct: Analysis of published financial statements
    distractors:
      - Charts of past prices
      - Patterns in past trading volume
      - Holding the market index
    explanation: >-
      Weak-form efficiency means only that past market data are reflected in prices. Other public information
      may still be exploitable, whereas charts are not.
    difficulty: 2
  - id: cfa-equity-020
    stem: >-
      Evidence that insiders earn abnormal returns on private information contradicts:
    correct: Only the strong form of market efficiency
    distractors:
      - Only the weak form of market efficiency
      - The semi-strong and strong forms of efficiency
      - All three forms of market efficiency
    explanation: >-
      Only the strong form claims that prices reflect private information. The semi-strong form covers public
      information alone.
    difficulty: 2
  - id: cfa-equity-021
    stem: >-
      Which change would most likely make a market less efficient?
    correct: A ban on short selling
    distractors:
      - Wider analyst coverage
      - Lower trading costs
      - Stricter disclosure requirements
    explanation: >-
      Restricting short sales hampers the correction of overpricing. Better disclosure speeds the flow of
      information into prices.
    difficulty: 1
  - id: cfa-equity-022
    stem: >-
      In a semi-strong-form efficient market, a company reports record earnings exactly as expected. Its share
      price should:
    correct: Show little reaction
    distractors:
      - Jump at once
      - Drift upward for several weeks
      - Fall sharply
    explanation: >-
      Prices react to surprises, and this news was already reflected. A record figure is not new information
      if it was expected.
    difficulty: 2
  - id: cfa-equity-023
    stem: >-
      Persistent profits from buying the past six months' best-performing stocks would challenge:
    correct: Weak-form efficiency
    distractors:
      - Only strong-form efficiency
      - The law of one price
      - Only operational efficiency
    explanation: >-
      A momentum rule uses nothing but past prices. It therefore contradicts even the weakest form, not just
      the strong form.
    difficulty: 2
  - id: cfa-equity-024
    stem: >-
      Investors ignore their own analysis and imitate the trades of those who acted first. This is:
    correct: An information cascade
    distractors:
      - Loss aversion
      - The size effect
      - A risk-free arbitrage strategy
    explanation: >-
      In a cascade, people infer information from earlier actions and follow them. Loss aversion concerns the
      unequal weight given to gains and losses.
    difficulty: 2
  - id: cfa-equity-025
    stem: >-
      Cumulative voting mainly benefits:
    correct: Minority shareholders
    distractors:
      - The controlling shareholder
      - Bondholders
      - Preferred shareholders
    explanation: >-
      It lets a holder concentrate all votes on one board candidate. Under statutory voting, a majority holder
      can win every seat.
    difficulty: 2
  - id: cfa-equity-026
    stem: >-
      Dividends omitted on cumulative preferred shares:
    correct: Must be paid before any common dividend
    distractors:
      - Put the company in default on its obligations
      - Are permanently forfeited
      - Convert into common shares
    explanation: >-
      The arrears accumulate and rank ahead of common dividends. Unlike missed bond interest, they do not
      cause a default.
    difficulty: 1
  - id: cfa-equity-027
    stem: >-
      Other things equal, which share is least risky for an investor?
    correct: Putable cumulative preferred
    distractors:
      - Callable cumulative preferred
      - Callable non-cumulative preferred
      - Common
    explanation: >-
      The put sets a price floor and the cumulative feature protects dividends. A call benefits the issuer and
      limits the holder's gain.
    difficulty: 2
  - id: cfa-equity-028
    stem: >-
      Participating preferred shares give their holders:
    correct: An extra dividend when profits exceed a set level
    distractors:
      - The right to sell the shares back at par
      - Priority over bondholders in liquidation
      - A guaranteed seat on the board
    explanation: >-
      Participation adds a share of strong profits to the fixed dividend. The right to sell back is a put
      feature.
    difficulty: 2
  - id: cfa-equity-029
    stem: >-
      A US investor buys a dollar-denominated depositary receipt on a Japanese company. She:
    correct: Remains exposed to the yen
    distractors:
      - Avoids all currency risk
      - Becomes a creditor of the company
      - Must trade it in Tokyo
    explanation: >-
      The receipt's dollar price reflects both the local share price and the exchange rate. Quoting it in
      dollars hedges nothing.
    difficulty: 2
  - id: cfa-equity-030
    stem: >-
      A sponsored depositary receipt differs from an unsponsored one in that:
    correct: The foreign company takes part in its issuance
    distractors:
      - Its dividends are guaranteed by the bank
      - It carries no exchange rate risk
      - The depositary always keeps the voting rights
    explanation: >-
      The company is directly involved, and holders generally obtain voting rights. The depositary usually
      keeps those rights in an unsponsored program.
    difficulty: 2
  - id: cfa-equity-031
    stem: >-
      Compared with public equity, private equity typically offers:
    correct: Less liquidity
    distractors:
      - More frequent market pricing
      - Stricter disclosure requirements
      - More pressure for quarterly results
    explanation: >-
      Private shares have no active secondary market. They also face fewer disclosure rules and less
      short-term pressure.
    difficulty: 1
  - id: cfa-equity-032
    stem: >-
      A company's market value of equity far exceeds its book value. Investors most likely expect:
    correct: Returns on equity above the cost of equity
    distractors:
      - Returns on equity below the cost of equity
      - An imminent liquidation
      - A fall in future earnings
    explanation: >-
      Market value capitalizes expected future value creation. Returns below the cost of equity would push
      price below book value.
    difficulty: 2
  - id: cfa-equity-033
    stem: >-
      A profitable company borrows to repurchase shares, and net income stays the same. Its return on equity:
    correct: Rises, along with its financial risk
    distractors:
      - Rises, showing better operating efficiency
      - Falls, because debt is higher
      - Is unchanged
    explanation: >-
      The same profit is divided by less equity. The increase comes from leverage and says nothing about
      operations.
    difficulty: 2
  - id: cfa-equity-034
    stem: >-
      An investor who buys a share on its ex-dividend date:
    correct: Does not receive the declared dividend
    distractors:
      - Receives the dividend on the payment date
      - Receives half of the dividend
      - Receives the dividend if she holds for a month
    explanation: >-
      The ex-date is the first day on which the share trades without the dividend. The seller keeps it, and
      the price drops accordingly.
    difficulty: 1
  - id: cfa-equity-035
    stem: >-
      Other things equal, a three-for-one stock split leaves a shareholder's wealth:
    correct: Unchanged
    distractors:
      - Three times as large
      - One third as large
      - Higher by the par value issued
    explanation: >-
      She holds three times as many shares at one third of the price. The company's cash flows and her
      ownership fraction are the same.
    difficulty: 1
  - id: cfa-equity-036
    stem: >-
      Ignoring taxes and signaling, a share repurchase at market price affects shareholder wealth:
    correct: In the same way as an equal cash dividend
    distractors:
      - More favorably than an equal cash dividend
      - Less favorably than an equal cash dividend
      - Only if earnings per share rise
    explanation: >-
      Both distribute the same amount of cash. The higher share price after a buyback just offsets the
      dividend not received.
    difficulty: 2
  - id: cfa-equity-037
    stem: >-
      The Gordon growth model is best suited to a:
    correct: Mature utility with steadily rising dividends
    distractors:
      - Start-up that pays no dividend
      - Cyclical miner with erratic payouts
      - Company growing 30% a year for now
    explanation: >-
      The model assumes one constant growth rate forever. Temporary rapid growth calls for a multistage model.
    difficulty: 1
  - id: cfa-equity-038
    stem: >-
      In the Gordon growth model, which change alone raises a share's value?
    correct: A lower required return
    distractors:
      - A lower dividend growth rate
      - A higher beta
      - A higher risk-free rate
    explanation: >-
      Value is next year's dividend divided by required return minus growth. A higher beta or risk-free rate
      raises the required return and reduces value.
    difficulty: 2
  - id: cfa-equity-039
    stem: >-
      With return on equity constant, raising the dividend payout ratio:
    correct: Lowers the sustainable growth rate
    distractors:
      - Raises the sustainable growth rate
      - Raises the retention rate
      - Leaves the sustainable growth rate unchanged
    explanation: >-
      Sustainable growth equals retention times return on equity. Paying out more leaves less to reinvest.
    difficulty: 2
  - id: cfa-equity-040
    stem: >-
      In a two-stage dividend model, a terminal value computed from the year 6 dividend is discounted for:
    correct: Five years
    distractors:
      - Six years
      - Four years
      - One year
    explanation: >-
      The constant-growth formula gives value one period before the first dividend that it uses. Discounting
      for six years would understate it.
    difficulty: 3
  - id: cfa-equity-041
    stem: >-
      Which present value model best suits a profitable company that pays no dividends and plans none?
    correct: Free cash flow to equity
    distractors:
      - Gordon growth
      - Two-stage dividend discount
      - Preferred stock perpetuity
    explanation: >-
      Free cash flow to equity measures the capacity to pay shareholders. Dividend models would depend on a
      speculative future payout.
    difficulty: 2
  - id: cfa-equity-042
    stem: >-
      Market yields rise. The value of a perpetual, non-callable, fixed-rate preferred share:
    correct: Falls
    distractors:
      - Rises
      - Stays at par
      - Is unchanged if the dividend is paid
    explanation: >-
      Its value is a fixed dividend divided by the required return. Continued payment does not protect the
      price from a higher discount rate.
    difficulty: 2
  - id: cfa-equity-043
    stem: >-
      Which multiple remains meaningful for a company with losses and negative book equity?
    correct: Price to sales
    distractors:
      - Price to earnings
      - Price to book
      - Price to earnings divided by growth
    explanation: >-
      Revenue is positive even when profit and equity are not. A negative denominator makes the other
      multiples uninformative.
    difficulty: 2
  - id: cfa-equity-044
    stem: >-
      EV/EBITDA is often preferred to P/E when comparing companies with different:
    correct: Capital structures
    distractors:
      - Share prices
      - Numbers of shares outstanding
      - Dividend payment dates
    explanation: >-
      Both enterprise value and EBITDA relate to all capital providers. P/E is affected by leverage, but not
      by how many shares the equity is divided into.
    difficulty: 2
  - id: cfa-equity-045
    stem: >-
      A company borrows EUR 50 million and holds the proceeds in cash. Other things equal, its enterprise
      value:
    correct: Is unchanged
    distractors:
      - Rises by EUR 50 million
      - Falls by EUR 50 million
      - Rises by EUR 100 million
    explanation: >-
      Enterprise value adds debt and subtracts cash, so the changes cancel. Counting only the new debt
      overlooks the cash.
    difficulty: 3
  - id: cfa-equity-046
    stem: >-
      A weakness of valuing a stock by peer multiples is that:
    correct: The whole peer group may be mispriced
    distractors:
      - It requires long-term dividend forecasts
      - It ignores current market prices
      - It cannot be used across an industry
    explanation: >-
      Comparables show only relative value. Unlike a dividend model, they need no long-term forecast.
    difficulty: 2
  - id: cfa-equity-047
    stem: >-
      Other things equal, a justified forward P/E is higher when:
    correct: Expected growth is higher
    distractors:
      - The required return is higher
      - The equity risk premium is higher
      - The payout ratio is lower
    explanation: >-
      The multiple equals payout divided by required return minus growth. With growth held constant, a lower
      payout reduces it.
    difficulty: 3
  - id: cfa-equity-048
    stem: >-
      Asset-based valuation is most reliable for a company whose assets are mainly:
    correct: Marketable securities and property
    distractors:
      - Internally developed brands and know-how
      - Employee skills
      - Early-stage research projects
    explanation: >-
      The method needs assets with observable market values. Intangibles are hard to value and often absent
      from the balance sheet.
    difficulty: 2
  - id: cfa-equity-049
    stem: >-
      An analyst confidently values a share at EUR 62 while it trades at EUR 50. She considers it:
    correct: Undervalued
    distractors:
      - Overvalued
      - Fairly valued
      - Free of risk
    explanation: >-
      The market price is below her estimate of intrinsic value. It would be overvalued if the price were
      above that estimate.
    difficulty: 1
  - id: cfa-equity-050
    stem: >-
      Which company is most cyclical?
    correct: A maker of luxury cars
    distractors:
      - A water utility
      - A grocery chain
      - A maker of generic medicines
    explanation: >-
      Buyers can postpone expensive discretionary purchases in a downturn. Demand for food, water and medicine
      is far steadier.
    difficulty: 1
  - id: cfa-equity-051
    stem: >-
      Which industry feature best supports lasting pricing power?
    correct: High customer switching costs
    distractors:
      - Persistent excess production capacity
      - Undifferentiated products
      - Low barriers to entry
    explanation: >-
      Customers who find it costly to leave tolerate higher prices. Spare capacity encourages price cuts.
    difficulty: 2
  - id: cfa-equity-052
    stem: >-
      High exit barriers in an industry with falling demand tend to:
    correct: Intensify price competition
    distractors:
      - Raise profit margins
      - Remove excess capacity quickly
      - Weaken buyers' bargaining power
    explanation: >-
      Unprofitable producers stay and fight for volume. Capacity would leave quickly only if exit were easy.
    difficulty: 2
  - id: cfa-equity-053
    stem: >-
      Video calls reduce the demand for business flights. For airlines, this illustrates the:
    correct: Threat of substitutes
    distractors:
      - Threat of new entrants
      - Bargaining power of suppliers
      - Rivalry among existing competitors
    explanation: >-
      A different product is meeting the same need. A new entrant would be another airline.
    difficulty: 2
  - id: cfa-equity-054
    stem: >-
      Many small parts makers sell almost all their output to two car manufacturers. The parts makers face:
    correct: Strong buyer power
    distractors:
      - Strong supplier power
      - Weak rivalry
      - High barriers to entry
    explanation: >-
      A few large customers can dictate terms to fragmented sellers. Supplier power would concern those who
      sell to the parts makers.
    difficulty: 2
  - id: cfa-equity-055
    stem: >-
      A cost leadership strategy depends most on:
    correct: Scale and operating efficiency
    distractors:
      - Premium branding
      - Highly customized products and service
      - Serving one narrow niche
    explanation: >-
      A cost leader profits by producing more cheaply than rivals. Branding and customization support
      differentiation.
    difficulty: 1
  - id: cfa-equity-056
    stem: >-
      In a PESTLE analysis, changing consumer attitudes toward eating meat are a:
    correct: Social factor
    distractors:
      - Legal factor
      - Technological factor
      - Political factor
    explanation: >-
      Social factors include lifestyles, values and demographics. A statute restricting meat sales would be a
      legal factor.
    difficulty: 1
  - id: cfa-equity-057
    stem: >-
      A rising Herfindahl-Hirschman Index shows that an industry is becoming:
    correct: More concentrated
    distractors:
      - More fragmented
      - More cyclical
      - More capital-intensive
    explanation: >-
      The index sums squared market shares, so it rises as large firms gain share. Fragmentation lowers it.
    difficulty: 2
  - id: cfa-equity-058
    stem: >-
      Commercial industry classification systems group companies mainly by:
    correct: Their principal products and services
    distractors:
      - The correlation of their share price returns
      - Their market capitalization
      - Their country of listing
    explanation: >-
      Companies are assigned by their main business activity. Grouping by return correlation is a statistical
      approach.
    difficulty: 2
  - id: cfa-equity-059
    stem: >-
      A company's sales grow 4% while its market grows 9%. The company is:
    correct: Losing market share
    distractors:
      - Gaining market share
      - Holding its market share
      - Necessarily making a loss
    explanation: >-
      Share falls whenever a company grows more slowly than its market. Positive sales growth alone does not
      show a gain.
    difficulty: 2
  - id: cfa-equity-060
    stem: >-
      A company with mostly fixed operating costs expects sales to rise 5%. Its positive operating profit
      should rise by:
    correct: More than 5%
    distractors:
      - Exactly 5%
      - Less than 5%
      - Nothing
    explanation: >-
      Fixed costs do not grow with sales, so profit grows faster. Proportional growth would occur if all costs
      were variable.
    difficulty: 2
  - id: cfa-equity-061
    stem: >-
      Which measure best separates a retailer's underlying growth from the effect of opening shops?
    correct: Same-store sales growth
    distractors:
      - Total revenue growth
      - Growth in selling space
      - Growth in capital expenditure
    explanation: >-
      Same-store sales compare outlets open in both periods. Total revenue mixes that performance with
      expansion.
    difficulty: 2
  - id: cfa-equity-062
    stem: >-
      Forecasting by convergence to an industry base rate is least suitable for a:
    correct: Pioneer in a new and fast-changing industry
    distractors:
      - Regional bank with many listed peers
      - Mid-sized grocer in a stable market
      - Mature packaging manufacturer
    explanation: >-
      A base rate requires an established set of comparable companies. A regional bank has such peers, while a
      pioneer does not.
    difficulty: 3
  - id: cfa-equity-063
    stem: >-
      Which item is most naturally forecast from revenue and an efficiency ratio?
    correct: Accounts receivable
    distractors:
      - Goodwill
      - Share capital
      - Gains on asset disposals
    explanation: >-
      Receivables follow from forecast sales and days of sales outstanding. Goodwill changes with acquisitions
      and impairments instead.
    difficulty: 2
  - id: cfa-equity-064
    stem: >-
      Scenario analysis differs from sensitivity analysis because it:
    correct: Changes several assumptions together
    distractors:
      - Changes one assumption at a time
      - Uses only historical data
      - Removes the uncertainty from a forecast
    explanation: >-
      A scenario is a coherent set of assumptions, such as a recession. Varying a single input is sensitivity
      analysis.
    difficulty: 2
