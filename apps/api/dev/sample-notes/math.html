<p>先把方程化成一般式 $ax^2+bx+c=0$，确认 $a\neq 0$，再选方法。</p>
<h2>选哪种方法</h2>
<table>
  <tr><th>方程的样子</th><th>方法</th></tr>
  <tr><td>$(x-1)^2=9$</td><td>直接开平方</td></tr>
  <tr><td>$x^2-5x+6=0$</td><td>因式分解</td></tr>
  <tr><td>$x^2+4x-1=0$</td><td>配方</td></tr>
  <tr><td>$2x^2+3x-1=0$</td><td>求根公式</td></tr>
</table>
<p>$$x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$$</p>
<h2>判别式看图记</h2>
<figure>
  <img src="parabolas.svg" alt="三条抛物线，与 x 轴分别有两个、一个和零个交点">
  <figcaption>从左到右：$\Delta>0$，$\Delta=0$，$\Delta&lt;0$</figcaption>
</figure>
<p>有实数根时，$x_1+x_2=-\frac{b}{a}$，$x_1x_2=\frac{c}{a}$。</p>
<h2>最容易丢分的三处</h2>
<ol>
  <li><strong>两边同除以 x。</strong>$x^2=3x$ 要移项分解，否则丢掉 $x=0$。</li>
  <li><strong>开平方只取正。</strong>$(x-1)^2=9$ 的根是 $4$ 和 $-2$。</li>
  <li><strong>忘记二次项系数不为零。</strong>一元二次方程 $kx^2-2x+1=0$ 有实数根，答案是 $k\leq 1$ <mark>且</mark> $k\neq 0$。</li>
</ol>
<blockquote>交卷前把两根相加，看是不是 $-\frac{b}{a}$。十秒钟就能查出符号错误。</blockquote>
