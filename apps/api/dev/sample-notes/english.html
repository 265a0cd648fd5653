<p>Ask one question: does the sentence name a <mark>finished time</mark>? If it does, use the simple past.</p>
<table>
  <tr><th>Simple past 一般过去时</th><th>Present perfect 现在完成时</th></tr>
  <tr><td>I <strong>lost</strong> my key yesterday.</td><td>I <strong>have lost</strong> my key, so I can't get in.</td></tr>
  <tr><td>yesterday, ago, last week, in 2020</td><td>already, yet, ever, since, so far</td></tr>
</table>
<h2>Three traps</h2>
<ol>
  <li><strong>since or for</strong>
    <ul>
      <li><em>since</em> + a starting point: since Monday</li>
      <li><em>for</em> + a length of time: for three days</li>
    </ul>
  </li>
  <li><strong>been or gone</strong>
    <ul>
      <li>She has <em>been</em> to Beijing. 去过，已经回来。</li>
      <li>She has <em>gone</em> to Beijing. 去了，还没回来。</li>
    </ul>
  </li>
  <li><strong>Actions that take a moment</strong> cannot last “for two weeks”.<br>I have <s>borrowed</s> <mark>kept</mark> the book for two weeks.</li>
</ol>
<blockquote>buy → have, leave → be away, begin → be on, join → be in, die → be dead</blockquote>
