add: 加上；补充说 | plus
agree: 同意；答应
arms: 胳膊（复数） | flexed-biceps-light
arrive: 到达
ask: 问；请求
ate: 吃（过去式）
bake: 烘烤
became: 成为（过去式）
become: 成为
began: 开始（过去式）
begin: 开始
believe: 相信
bite: 咬
blew: 吹（过去式）
blow: 吹
boil: 煮
born: 出生
borrow: 借入
bought: 买（过去式） | shopping-bags
break: 打破；断；课间休息
breathe: 呼吸
bring: 带来
broke: 打破；断（过去式）
brought: 带来（过去式）
brush: 刷；毛笔
build: 建造
built: 建造（过去式） | building-construction
buy: 买 | shopping-bags
call: 叫；喊；打电话
came: 来（过去式）
camp: 露营；营地 | camping
care: 关心；在乎；照料
carry: 搬；拿；背；驮
catch: 抓住；捉；赶上
caught: 抓住；捉（过去式）
celebrate: 庆祝 | party-popper
change: 改变；换
chase: 追赶
chat: 聊天 | speech-balloon
check: 检查 | check-mark
cheer: 欢呼；加油；（cheer up）振作 | raising-hands-light
choose: 选择
chose: 选择（过去式）
clap: 拍手 | clapping-hands-light
climb: 爬 | person-climbing-light
close: 近的；关上
collect: 收集
come: 来
cook: 做饭；煮；厨师 | cook-light
cost: 花费
count: 数；算数
cover: 盖住；盖子
cross: 穿过；生气的
cry: 喊；哭
cut: 切；割；砍；剪
dance: 跳舞 | woman-dancing-light
decide: 决定
die: 死去
dig: 挖
disappear: 消失
drank: 喝（过去式）
draw: 画；拉 | crayon
drawing: 画画；图画 | crayon
dream: 梦；梦想 | thought-balloon
drew: 画；拉（过去式）
drink: 喝；饮料 | cup-with-straw
drive: 驾驶；驱赶
drove: 驾驶；驱赶（过去式）
dug: 挖（过去式）
eat: 吃
enjoy: 喜欢；享受
exercise: 锻炼 | person-lifting-weights-light
fail: 失败
fall: 落下；摔倒
fed: 喂（过去式）
feed: 喂
feeding: 喂
feel: 感觉
fell: 落下；摔倒（过去式）
felt: 感觉（过去式）
fight: 争吵；打架；战斗
fill: 装满；填满
find: 找到
finding: 找到
finish: 完成 | chequered-flag
fix: 修理 | wrench
fixed: 修好了
flew: 飞（过去式）
float: 漂浮
fly: 飞；苍蝇；放（风筝）
fold: 折叠；合拢
follow: 跟随；遵守
forget: 忘记
forgive: 原谅
forgot: 忘记（过去式）
found: 找到（过去式）
gave: 给（过去式）
get: 得到；到达；变得
give: 给
go: 去；走；变得
goods: 货物
got: 得到；到达（过去式）
grew: 生长；种植；变得（过去式）
grow: 生长；种植；变得 | seedling
guess: 猜 | thinking-face
hang: 悬挂
happen: 发生
hear: 听见 | ear-light
heard: 听见（过去式） | ear-light
held: 拿着；抓住；举办（过去式）
help: 帮助
hid: 躲藏（过去式）
hide: 躲藏 | see-no-evil-monkey
hit: 打；撞
hold: 拿着；抓住；装得下；举办
hop: 单脚跳；蹦
hope: 希望
hug: 拥抱 | hugging-face
hurry: 赶快；匆忙
hurt: 疼；弄伤 | face-with-head-bandage
invent: 发明
invite: 邀请
join: 加入；连接
jump: 跳
keep: 保持；留下；一直；饲养
kept: 保持；留下；一直（过去式）
kick: 踢
kiss: 亲吻
knew: 知道（过去式）
knock: 敲
know: 知道；认识
laugh: 大笑 | grinning-squinting-face
lay: 躺（过去式）；下（蛋）；摆放
learn: 学习
learnt: 学习（过去式）
leave: 离开；留下
lend: 借给
lie: 躺；说谎
like: 喜欢；像
listen: 听 | ear-light
live: 居住；活着
lives: 居住；生命（复数）
living: 活着的；居住；生计
look: 看；看起来 | eyes
lose: 丢失；输
lost: 丢失了；输了；迷路的
love: 爱；喜爱 | red-heart
lying: 躺着；说谎
made: 做；制作；使（过去式）
make: 做；制作；使
matter: 问题；要紧
mean: 意思是；有意；小气的；刻薄的
meet: 遇见；见面 | handshake
melt: 融化 | melting-face
met: 遇见（过去式）
mind: 介意；头脑；想法
mix: 混合
mixes: 混合
move: 移动；搬家
need: 需要
nod: 点头
open: 打开；开着的
order: 命令；顺序；点菜
pack: 收拾行李；一群；包
paid: 付钱（过去式）
paint: 画；涂；颜料 | paintbrush
pass: 经过；传递；通过
pay: 付钱
pick: 采摘；捡；挑选
plan: 计划
play: 玩；打（球）；演奏；戏剧
playing: 玩；打（球）；演奏
pleased: 高兴的
point: 指；尖端；要点
post: 邮寄；柱子；职位
pour: 倒 | pouring-liquid
practice: 练习
practise: 练习
promise: 答应；承诺
protect: 保护 | shield
pull: 拉；拔
push: 推
put: 放；穿上（put on）
ran: 跑（过去式）
rang: 响铃（过去式）
reach: 够到；到达
read: 读 | open-book
recycle: 回收利用 | recycling-symbol
remember: 记得
rest: 休息；其余的
return: 归还；返回
reuse: 再利用
ride: 骑 | person-biking-light
ring: 戒指；圆圈；响铃
rise: 升起
rode: 骑（过去式） | person-biking-light
roll: 滚动
row: 划船；一排 | person-rowing-boat-light
run: 跑 | person-running-light
said: 说（过去式）
sail: 航行；船帆 | sailboat
sang: 唱（过去式）
sat: 坐（过去式）
save: 救；节约；存（钱）
saw: 看见（过去式）；锯子
say: 说
see: 看见 | eyes
sell: 卖
send: 派；送；寄
sent: 派；送；寄（过去式）
shake: 摇动；发抖
share: 分享
shine: 照耀；发光
shook: 摇动；发抖；握（过去式）
shout: 喊叫 | speaking-head
show: 给……看；演出
shut: 关上
sing: 唱歌 | microphone
singing: 唱歌 | microphone
sink: 下沉；水槽
sit: 坐
sitting: 坐着
skate: 滑冰 | ice-skate
ski: 滑雪 | skier-light
skip: 蹦跳；跳绳
sleep: 睡觉 | sleeping-face
slept: 睡觉（过去式）
smell: 闻；气味 | nose-light
smile: 微笑 | smiling-face-with-smiling-eyes
sold: 卖（过去式）
speak: 说；讲 | speaking-head
spell: 拼写；咒语 | input-latin-letters
spend: 花费；度过
spent: 花费；度过（过去式）
spoke: 说（过去式）
stand: 站；忍受 | person-standing-light
start: 开始
stay: 留下；待着；保持
step: 脚步；台阶；踩
stood: 站（过去式）
stop: 停下
study: 学习；书房
succeed: 成功
swam: 游泳（过去式） | person-swimming-light
sweep: 扫 | broom
swept: 扫（过去式）
swim: 游泳 | person-swimming-light
take: 拿；带；花费；乘坐
talk: 说话 | speech-balloon
taste: 尝；味道 | face-savoring-food
taught: 教（过去式） | teacher-light
teach: 教 | teacher-light
tell: 告诉；讲；分辨
think: 想；认为 | thinking-face
thought: 想（过去式）；想法
threw: 扔（过去式）
throw: 扔
tie: 系；绑 | knot
told: 告诉（过去式）
took: 拿；带；花费（过去式）
touch: 摸；碰
travel: 旅行 | luggage
try: 尝试；努力
turn: 转；变成；轮到的机会
understand: 明白
use: 使用
used: 使用（过去式）；过去常常；习惯的
visit: 看望；参观
wait: 等待 | hourglass-not-done
wake: 醒来
walk: 走路 | person-walking-light
want: 想要
wash: 洗
waste: 浪费
watch: 观看；看守；手表
wave: 波浪；挥动
wear: 穿；戴
weigh: 称重 | balance-scale
went: 去；走；变得（过去式）
win: 赢 | trophy
wish: 愿望；祝愿
woke: 醒来（过去式）
won: 赢（过去式）
woods: 树林 | evergreen-tree
wore: 穿（过去式）
work: 工作；干活；起作用
worry: 担心
write: 写 | writing-hand-light
writing: 写；写字 | writing-hand-light
wrote: 写（过去式）
