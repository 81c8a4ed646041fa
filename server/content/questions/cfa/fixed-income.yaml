exam: CFA
part: fixedIncome
questions:
  - id: cfa-fixed-income-001
    stem: >-
      The legal contract setting out an issuer's obligations and bondholders' rights is the:
    correct: Indenture
    distractors:
      - Debenture
      - Rating report
      - Term structure
    explanation: >-
      The indenture contains the bond's terms and covenants. A debenture is a type of bond, not the contract.
    difficulty: 1
  - id: cfa-fixed-income-002
    stem: >-
      Which is a negative covenant?
    correct: A limit on additional borrowing
    distractors:
      - A promise to insure the pledged assets
      - A duty to supply audited accounts
      - A promise to pay taxes when due
    explanation: >-
      Negative covenants restrict what the issuer may do. Promises to insure, report or pay are affirmative.
    difficulty: 1
  - id: cfa-fixed-income-003
    stem: >-
      A pari passu clause ensures that a bond:
    correct: Ranks equally with the issuer's similar debt
    distractors:
      - Defaults whenever the issuer's other debt defaults
      - Is repaid before all other debt
      - Can be redeemed early at par
    explanation: >-
      Pari passu means equal footing among claims of the same seniority. Linking defaults is the job of a
      cross-default clause.
    difficulty: 2
  - id: cfa-fixed-income-004
    stem: >-
      Over the life of a fully amortizing fixed-rate loan with level payments, the interest portion:
    correct: Falls while the principal portion rises
    distractors:
      - Rises while the principal portion falls
      - Stays constant
      - Is paid entirely at maturity
    explanation: >-
      Interest is charged on a shrinking balance. More of each level payment is therefore left to repay
      principal.
    difficulty: 1
  - id: cfa-fixed-income-005
    stem: >-
      For investors, a sinking fund provision generally means:
    correct: Less credit risk and more reinvestment risk
    distractors:
      - More credit risk and less reinvestment risk
      - Less credit risk and less reinvestment risk
      - More credit risk and more reinvestment risk
    explanation: >-
      Gradual repayment reduces the amount at risk at maturity. Principal returned early may have to be
      reinvested at lower rates.
    difficulty: 2
  - id: cfa-fixed-income-006
    stem: >-
      When prices rise, a capital-indexed bond's:
    correct: Principal and coupon payments both increase
    distractors:
      - Coupon rate increases while its principal stays fixed
      - Principal increases while coupon payments stay fixed
      - Real yield becomes zero
    explanation: >-
      A fixed coupon rate is applied to an inflation-adjusted principal. The payment grows although the rate
      does not.
    difficulty: 2
  - id: cfa-fixed-income-007
    stem: >-
      An issuer is most likely to call a fixed-rate bond after:
    correct: Market yields fall
    distractors:
      - Market yields rise
      - Its credit rating is cut
      - Its credit spread widens
    explanation: >-
      Lower yields let it refinance more cheaply. Higher yields or spreads make the existing coupon worth
      keeping.
    difficulty: 1
  - id: cfa-fixed-income-008
    stem: >-
      Compared with an otherwise identical option-free bond, a putable bond has a:
    correct: Higher price and a lower yield
    distractors:
      - Lower price and a higher yield
      - Higher price and a higher yield
      - Lower price and a lower yield
    explanation: >-
      The put benefits the investor, who pays for it. A lower price and higher yield describe a callable bond.
    difficulty: 2
  - id: cfa-fixed-income-009
    stem: >-
      When the share price is far above the conversion price, a convertible bond behaves mostly like:
    correct: The issuer's shares
    distractors:
      - The issuer's straight debt
      - A floating-rate note
      - A put option on the shares
    explanation: >-
      Conversion value then dominates its price. It resembles straight debt when the share price is far below
      the conversion price.
    difficulty: 2
  - id: cfa-fixed-income-010
    stem: >-
      A bank's contingent convertible bond typically converts into equity:
    correct: Automatically when capital falls below a threshold
    distractors:
      - At the holder's choice when the shares rise
      - Whenever interest rates fall
      - Only at its maturity
    explanation: >-
      These bonds absorb losses when the bank weakens. A conventional convertible instead gives the holder an
      option on the upside.
    difficulty: 3
  - id: cfa-fixed-income-011
    stem: >-
      A Brazilian company issues yen bonds in Japan's domestic market under Japanese rules. These are:
    correct: Foreign bonds
    distractors:
      - Eurobonds
      - Domestic bonds
      - Sovereign bonds
    explanation: >-
      A foreign bond is sold in a national market by a nonresident issuer. A Eurobond is issued outside any
      single country's jurisdiction.
    difficulty: 2
  - id: cfa-fixed-income-012
    stem: >-
      Commercial paper issuers maintain backup credit lines mainly to reduce:
    correct: Rollover risk
    distractors:
      - Currency risk
      - Prepayment risk
      - Inflation risk
    explanation: >-
      Maturing paper is usually repaid by issuing more, which may be impossible in a crisis. Prepayment is not
      an issue for such short-term debt.
    difficulty: 2
  - id: cfa-fixed-income-013
    stem: >-
      In a repurchase agreement, a larger haircut protects the:
    correct: Cash lender against a fall in collateral value
    distractors:
      - Cash borrower against a rise in rates
      - Collateral's issuer against default
      - Cash borrower against the lender's failure
    explanation: >-
      The loan is smaller than the collateral's value, giving the lender a cushion. The borrower's exposure
      actually grows with the haircut.
    difficulty: 2
  - id: cfa-fixed-income-014
    stem: >-
      Other things equal, a repo rate is lower when the collateral is:
    correct: Scarce and in high demand
    distractors:
      - Of lower credit quality
      - Not delivered to the lender
      - Hard to sell
    explanation: >-
      Cash lenders accept a lower rate to obtain a sought-after security. Weaker or undelivered collateral
      raises their risk and the rate.
    difficulty: 3
  - id: cfa-fixed-income-015
    stem: >-
      Compared with investment-grade bonds, high-yield bonds usually have:
    correct: More restrictive covenants
    distractors:
      - Longer maturities
      - Lower credit spreads
      - Less sensitivity to the issuer's earnings
    explanation: >-
      Lenders demand more protection when default is more likely. They also tend to lend for shorter, not
      longer, periods.
    difficulty: 2
  - id: cfa-fixed-income-016
    stem: >-
      A municipal revenue bond is repaid from:
    correct: The cash flows of a specific project
    distractors:
      - The issuer's general taxing power
      - Central bank reserves
      - A mandatory national government guarantee
    explanation: >-
      Revenue bonds depend on income such as tolls or fares. General tax receipts back general obligation
      bonds.
    difficulty: 2
  - id: cfa-fixed-income-017
    stem: >-
      In a single-price government bond auction, all winning bidders receive:
    correct: The highest accepted yield
    distractors:
      - The yield that each of them bid
      - The lowest yield submitted
      - The average of all yields submitted
    explanation: >-
      Everyone pays the price at the cut-off that clears the issue. Paying one's own bid describes a
      multiple-price auction.
    difficulty: 2
  - id: cfa-fixed-income-018
    stem: >-
      Which bond usually has the narrowest bid-ask spread?
    correct: An on-the-run government bond
    distractors:
      - An off-the-run government bond
      - A seasoned high-yield corporate bond
      - A privately placed bond
    explanation: >-
      The latest benchmark government issue trades most actively. Older issues have the same credit quality
      but less liquidity.
    difficulty: 1
  - id: cfa-fixed-income-019
    stem: >-
      A bond whose coupon rate is below its yield to maturity trades:
    correct: At a discount
    distractors:
      - At a premium
      - At par
      - At its call price
    explanation: >-
      The price must fall below par to make up for the low coupon. A premium arises when the coupon exceeds
      the yield.
    difficulty: 1
  - id: cfa-fixed-income-020
    stem: >-
      If its yield stays constant, a premium bond's price as maturity approaches:
    correct: Declines toward par
    distractors:
      - Rises further above par
      - Stays constant
      - Falls below par
    explanation: >-
      Fewer above-market coupons remain, so the premium shrinks. A constant yield does not imply a constant
      price.
    difficulty: 2
  - id: cfa-fixed-income-021
    stem: >-
      Between coupon dates, a bond's buyer pays:
    correct: The flat price plus accrued interest
    distractors:
      - The flat price minus accrued interest
      - The flat price only
      - The full price plus the whole next coupon
    explanation: >-
      The seller is compensated for interest earned since the last coupon. The flat price is only the
      quotation.
    difficulty: 1
  - id: cfa-fixed-income-022
    stem: >-
      Matrix pricing estimates the value of a bond from:
    correct: Yields on comparable traded bonds
    distractors:
      - Its own last trade, however old it is
      - The issuer's share price
      - Its original issue price
    explanation: >-
      Bonds of similar maturity and credit quality give an estimate of the required yield. The method is used
      because the bond's own prices are stale or missing.
    difficulty: 2
  - id: cfa-fixed-income-023
    stem: >-
      For a coupon-paying discount bond, which ordering is correct?
    correct: Coupon rate < current yield < yield to maturity
    distractors:
      - Yield to maturity < current yield < coupon rate
      - Current yield < coupon rate < yield to maturity
      - Coupon rate < yield to maturity < current yield
    explanation: >-
      A price below par lifts current yield above the coupon rate. Yield to maturity is higher still because
      it includes the gain to par.
    difficulty: 2
  - id: cfa-fixed-income-024
    stem: >-
      A callable bond's yield to worst is:
    correct: The lowest of its yields to call and to maturity
    distractors:
      - Its yield if the issuer defaults
      - Always its yield to first call
      - Its yield after inflation
    explanation: >-
      It is the least favorable yield across the contractual redemption dates. It assumes that the issuer pays
      as promised and does not model default.
    difficulty: 2
  - id: cfa-fixed-income-025
    stem: >-
      Restating a positive semiannual bond yield with quarterly compounding gives a stated annual rate that
      is:
    correct: Slightly lower
    distractors:
      - Slightly higher
      - Identical
      - Half as large
    explanation: >-
      More frequent compounding needs a lower stated rate to give the same effective return. Only the
      effective annual yield stays identical.
    difficulty: 3
  - id: cfa-fixed-income-026
    stem: >-
      The Z-spread is the constant spread added to:
    correct: Each benchmark spot rate to match the bond's price
    distractors:
      - One government bond's yield to maturity
      - The swap rate of the same maturity
      - The coupon rate to bring the price to par
    explanation: >-
      It uses the whole spot curve to discount the cash flows. A spread over one government yield is the
      G-spread.
    difficulty: 2
  - id: cfa-fixed-income-027
    stem: >-
      A callable bond's option-adjusted spread is:
    correct: Lower than its Z-spread
    distractors:
      - Higher than its Z-spread
      - Equal to its Z-spread
      - Equal to the cost of the call option
    explanation: >-
      Part of the Z-spread pays for the call that the investor has sold. Removing it leaves a lower spread;
      the reverse holds for a putable bond.
    difficulty: 3
  - id: cfa-fixed-income-028
    stem: >-
      On a reset date, a floating-rate note's required margin exceeds its quoted margin. It trades:
    correct: Below par
    distractors:
      - Above par
      - At par
      - At a price set only by the reference rate
    explanation: >-
      The note pays less spread than investors now demand. Resetting the reference rate does not compensate
      for that shortfall.
    difficulty: 2
  - id: cfa-fixed-income-029
    stem: >-
      A Treasury bill's discount rate understates the investor's return because it:
    correct: Divides the interest by face value rather than price
    distractors:
      - Divides the interest by price rather than face value
      - Assumes daily compounding
      - Excludes the coupon payments
    explanation: >-
      The investor pays less than face value, so the true base is smaller. Using the price as the base gives
      an add-on rate.
    difficulty: 3
  - id: cfa-fixed-income-030
    stem: >-
      A spot rate is the yield on a:
    correct: Zero-coupon bond
    distractors:
      - Coupon bond priced at par
      - Loan that begins at a future date
      - Perpetual bond
    explanation: >-
      A spot rate discounts a single payment from its date to today. A rate for a loan starting later is a
      forward rate.
    difficulty: 1
  - id: cfa-fixed-income-031
    stem: >-
      The two-year spot rate exceeds the one-year spot rate. The one-year rate one year forward is:
    correct: Above the two-year spot rate
    distractors:
      - Between the two spot rates
      - Below the one-year spot rate
      - Equal to the two-year spot rate
    explanation: >-
      The two-year rate is a geometric average of the one-year rate and the forward rate. The forward must lie
      above that average rather than between the spots.
    difficulty: 3
  - id: cfa-fixed-income-032
    stem: >-
      A par curve shows, for each maturity, the:
    correct: Coupon rate at which a bond would be priced at face value
    distractors:
      - Yield of a zero-coupon bond
      - Expected future short-term rate
      - Spread over government bonds
    explanation: >-
      Par rates are the yields of hypothetical bonds priced at 100. Zero-coupon yields form the spot curve.
    difficulty: 2
  - id: cfa-fixed-income-033
    stem: >-
      An investor holding a default-free coupon bond to maturity earns its original yield if:
    correct: Coupons are reinvested at that yield
    distractors:
      - Coupons are kept in cash
      - Market yields fall steadily after the purchase
      - The bond was bought at par, whatever rates do
    explanation: >-
      Yield to maturity assumes reinvestment at the same rate. Buying at par does not remove reinvestment
      risk.
    difficulty: 2
  - id: cfa-fixed-income-034
    stem: >-
      An investor's horizon is much longer than her bond's Macaulay duration. Her main interest rate risk is
      that:
    correct: Rates fall, reducing reinvestment income
    distractors:
      - Rates rise, reducing the sale price
      - Rates rise, reducing reinvestment income
      - Rates fall, reducing the sale price
    explanation: >-
      Over a long horizon, reinvestment risk outweighs price risk. Rising rates are the main threat when the
      horizon is shorter than duration.
    difficulty: 3
  - id: cfa-fixed-income-035
    stem: >-
      The Macaulay duration of a zero-coupon bond is:
    correct: Equal to its time to maturity
    distractors:
      - Zero
      - Half of its time to maturity
      - Greater than its time to maturity
    explanation: >-
      Its only cash flow arrives at maturity. Coupons are what pull duration below maturity.
    difficulty: 1
  - id: cfa-fixed-income-036
    stem: >-
      At the same yield, which bond is most sensitive to interest rates?
    correct: A 20-year bond with a 2% coupon
    distractors:
      - A 20-year bond with a 7% coupon
      - A 5-year bond with a 2% coupon
      - A 5-year bond with a 7% coupon
    explanation: >-
      Long maturity and a low coupon both put more of the value in distant payments. A higher coupon shortens
      duration.
    difficulty: 2
  - id: cfa-fixed-income-037
    stem: >-
      Modified duration estimates the:
    correct: Percentage price change for a change in yield
    distractors:
      - Weighted average time until the cash flows arrive
      - Currency price change for one basis point
      - Curvature of the price-yield relation
    explanation: >-
      It measures the proportional sensitivity of price to yield. The weighted average time to the cash flows
      is Macaulay duration.
    difficulty: 2
  - id: cfa-fixed-income-038
    stem: >-
      For a large yield change on an option-free bond, duration alone:
    correct: Understates gains and overstates losses
    distractors:
      - Overstates gains and understates losses
      - Overstates both gains and losses
      - Understates both gains and losses
    explanation: >-
      With positive convexity, the true price lies above the straight-line estimate in both directions. The
      convexity adjustment is therefore always positive.
    difficulty: 2
  - id: cfa-fixed-income-039
    stem: >-
      A callable bond is most likely to show negative convexity when:
    correct: Yields are low relative to its coupon
    distractors:
      - Yields are high relative to its coupon
      - Its call option has expired
      - It trades at a deep discount
    explanation: >-
      As a call becomes likely, the call price caps further gains. At high yields the bond behaves like an
      option-free one.
    difficulty: 2
  - id: cfa-fixed-income-040
    stem: >-
      Effective duration is needed for mortgage-backed securities because:
    correct: Their cash flows change with interest rates
    distractors:
      - They pay monthly rather than annually
      - They have no credit risk
      - Their maturities exceed ten years
    explanation: >-
      Prepayments respond to rates, so the cash flows are uncertain. Modified duration handles monthly
      payments but assumes that they are fixed.
    difficulty: 2
  - id: cfa-fixed-income-041
    stem: >-
      Which measure best captures exposure to a steepening yield curve?
    correct: Key rate durations
    distractors:
      - Modified duration
      - Money duration
      - Macaulay duration
    explanation: >-
      Key rate durations isolate sensitivity at individual maturities. A single duration figure assumes that
      all yields move together.
    difficulty: 2
  - id: cfa-fixed-income-042
    stem: >-
      A portfolio duration computed as the weighted average of its bonds' durations assumes:
    correct: A parallel shift in the yield curve
    distractors:
      - Equal coupons on all the bonds
      - An upward-sloping yield curve
      - Equal amounts invested in every bond
    explanation: >-
      The average works only if every yield changes by the same amount. The holdings can differ in size
      because market value weights are used.
    difficulty: 2
  - id: cfa-fixed-income-043
    stem: >-
      In a flight to quality, a high-yield bond's empirical duration is usually below its analytical duration
      because:
    correct: Its spread widens as government yields fall
    distractors:
      - Its spread narrows as government yields fall
      - Its coupon resets downward
      - Its maturity shortens
    explanation: >-
      The wider spread offsets the fall in benchmark yields, so the price gains little or drops. Analytical
      duration holds the spread constant.
    difficulty: 3
  - id: cfa-fixed-income-044
    stem: >-
      A ten-year floating-rate note that resets quarterly has an interest rate duration close to:
    correct: The time until its next reset
    distractors:
      - Ten years
      - Five years
      - That of a ten-year fixed-rate bond
    explanation: >-
      Each reset brings the coupon back to market rates. Its long maturity matters for spread risk rather than
      benchmark rate risk.
    difficulty: 2
  - id: cfa-fixed-income-045
    stem: >-
      Other things equal, better collateral reduces a bond's expected loss mainly by lowering its:
    correct: Loss given default
    distractors:
      - Probability of default
      - Recovery rate
      - Modified duration
    explanation: >-
      Collateral increases what lenders recover after a default. The likelihood of default depends mainly on
      the borrower's ability to pay.
    difficulty: 1
  - id: cfa-fixed-income-046
    stem: >-
      Which is the lowest investment-grade rating?
    correct: BBB-
    distractors:
      - BB+
      - A-
      - BBB+
    explanation: >-
      Investment grade runs down to BBB-, or Baa3. BB+ is one notch lower and is the highest speculative
      grade.
    difficulty: 1
  - id: cfa-fixed-income-047
    stem: >-
      A limitation of credit ratings is that they:
    correct: Often lag changes in market spreads
    distractors:
      - Change daily with bond prices
      - Ignore the issuer's leverage
      - Cannot be compared across industries
    explanation: >-
      Markets usually reprice credit risk before agencies act. Ratings are intended to be stable rather than
      to follow daily prices.
    difficulty: 2
  - id: cfa-fixed-income-048
    stem: >-
      As an economy enters recession, credit spreads typically:
    correct: Widen, most of all for low-rated issuers
    distractors:
      - Widen, most of all for high-rated issuers
      - Narrow for all issuers
      - Stay constant while benchmark yields rise
    explanation: >-
      Default risk and risk aversion increase, hurting weak borrowers most. High-rated bonds benefit from a
      flight to quality.
    difficulty: 2
  - id: cfa-fixed-income-049
    stem: >-
      An agency rates a subordinated bond below its issuer's senior debt mainly because of its:
    correct: Lower expected recovery
    distractors:
      - Higher coupon
      - Longer duration
      - Smaller issue size and trading volume
    explanation: >-
      Notching reflects a claim's rank and hence its loss in default. The higher coupon is a result of that
      risk, not its cause.
    difficulty: 2
  - id: cfa-fixed-income-050
    stem: >-
      In a liquidation, collateral covers only part of a secured loan. The shortfall normally ranks:
    correct: Equally with senior unsecured claims
    distractors:
      - Ahead of all the unsecured claims
      - Below subordinated debt
      - Equally with preferred shares
    explanation: >-
      The lender's priority extends only to the pledged assets. The remainder is an ordinary senior unsecured
      claim.
    difficulty: 3
  - id: cfa-fixed-income-051
    stem: >-
      A holding company's bonds are structurally subordinated when:
    correct: Subsidiaries' creditors are paid first from subsidiary assets
    distractors:
      - They mature after the subsidiaries' bonds
      - They carry a floating coupon
      - Subsidiaries guarantee them on a senior basis
    explanation: >-
      The parent receives only what remains after its subsidiaries' debts are served. Upstream guarantees
      reduce this problem rather than cause it.
    difficulty: 3
  - id: cfa-fixed-income-052
    stem: >-
      Which change indicates improving corporate credit quality?
    correct: Lower debt to EBITDA
    distractors:
      - Lower EBIT to interest expense
      - Lower retained cash flow to net debt
      - Higher debt to capital
    explanation: >-
      Less debt per unit of earnings means a greater capacity to repay. Lower interest coverage signals
      deterioration.
    difficulty: 1
  - id: cfa-fixed-income-053
    stem: >-
      A government's local-currency debt is often safer than its foreign-currency debt because it:
    correct: Can tax in and issue its own currency
    distractors:
      - Can be forced into liquidation by local courts
      - Always pledges collateral at home
      - Is protected from inflation
    explanation: >-
      Foreign currency has to be earned or borrowed, while local currency is under its control. Issuing money
      can cause inflation, so holders are not protected from that.
    difficulty: 2
  - id: cfa-fixed-income-054
    stem: >-
      Sovereign credit analysis stresses willingness to pay because:
    correct: Creditors have limited legal recourse against a state
    distractors:
      - Governments publish no financial data
      - Sovereign bonds have no fixed maturity
      - Tax revenue is unrelated to the economy
    explanation: >-
      Sovereign immunity makes it hard to force payment or seize assets. A state may thus default even when
      its published finances show that it could pay.
    difficulty: 2
  - id: cfa-fixed-income-055
    stem: >-
      The main purpose of the special purpose entity in a securitization is to:
    correct: Isolate the assets from the originator's bankruptcy
    distractors:
      - Collect payments from the borrowers
      - Guarantee that no borrower defaults
      - Assign ratings to the tranches
    explanation: >-
      A true sale puts the assets beyond the reach of the originator's creditors. Collecting payments is the
      servicer's role.
    difficulty: 2
  - id: cfa-fixed-income-056
    stem: >-
      In a senior-subordinated structure, credit losses are first absorbed by the:
    correct: Most junior tranche
    distractors:
      - Most senior tranche
      - Tranches in equal proportions
      - Tranche with the shortest maturity
    explanation: >-
      Junior tranches protect those above them and earn more in return. Sharing losses equally would provide
      no credit enhancement.
    difficulty: 1
  - id: cfa-fixed-income-057
    stem: >-
      Which is an external credit enhancement?
    correct: A bank's letter of credit
    distractors:
      - Overcollateralization
      - Subordination of junior tranches
      - Excess spread
    explanation: >-
      External enhancement comes from a third party. Overcollateralization, subordination and excess spread
      are built into the deal itself.
    difficulty: 2
  - id: cfa-fixed-income-058
    stem: >-
      Unlike the holder of a typical asset-backed security, a covered bond holder has:
    correct: Recourse to both the issuer and an asset pool
    distractors:
      - Recourse to an asset pool only
      - A share of the issuing bank's profits
      - No claim on any collateral
    explanation: >-
      The cover pool stays on the issuer's balance sheet, giving dual recourse. An ABS investor normally
      relies on the pool alone.
    difficulty: 2
  - id: cfa-fixed-income-059
    stem: >-
      When mortgage rates fall sharply, holders of pass-through securities face:
    correct: Contraction risk
    distractors:
      - Extension risk
      - Balloon risk
      - Slower prepayments
    explanation: >-
      Borrowers refinance, returning principal when reinvestment rates are low. Extension risk arises when
      rates rise and prepayments slow.
    difficulty: 2
  - id: cfa-fixed-income-060
    stem: >-
      A planned amortization class tranche has predictable cash flows because:
    correct: Support tranches absorb prepayment variation within a range
    distractors:
      - Its borrowers are forbidden to prepay
      - The structure eliminates the pool's prepayment risk
      - A government guarantees its schedule
    explanation: >-
      Support tranches take the excess or shortfall in prepayments. The risk is redistributed rather than
      eliminated.
    difficulty: 3
  - id: cfa-fixed-income-061
    stem: >-
      During the revolving period of a credit card ABS, principal repaid by cardholders is:
    correct: Used to buy new receivables
    distractors:
      - Passed straight through to investors
      - Paid to the servicer as a fee
      - Distributed to the junior tranche
    explanation: >-
      Reinvestment keeps the pool at its size while investors receive interest. Principal is passed on only in
      the amortization period.
    difficulty: 2
  - id: cfa-fixed-income-062
    stem: >-
      The risk that a commercial mortgage borrower cannot refinance a large final payment is:
    correct: Balloon risk
    distractors:
      - Contraction risk
      - Call risk
      - Reinvestment risk
    explanation: >-
      Commercial loans often amortize little and depend on refinancing at maturity. Failure extends the loan,
      the opposite of contraction.
    difficulty: 2
  - id: cfa-fixed-income-063
    stem: >-
      A homeowner is most likely to default strategically when the mortgage is:
    correct: Non-recourse and exceeds the home's value
    distractors:
      - Full-recourse and exceeds the home's value
      - Non-recourse and well below the home's value
      - Full-recourse and nearly repaid
    explanation: >-
      The borrower can walk away from negative equity and lose only the house. With recourse, the lender could
      pursue other assets.
    difficulty: 2
  - id: cfa-fixed-income-064
    stem: >-
      Unlike a typical mortgage pass-through, a collateralized loan obligation:
    correct: Has a manager who trades the collateral
    distractors:
      - Holds mainly residential mortgages
      - Gives all of its investors the same priority
      - Is free of default risk
    explanation: >-
      A CLO manager buys and sells leveraged corporate loans subject to tests. Its investors hold tranches of
      differing priority rather than equal shares.
    difficulty: 3
